import { expect, test } from "vitest";
import { createNewsCrew } from "../news/support";
import { useSharedServer } from "../support/serverFixture";
import { addVehicle, fetchAddressedActivity, fetchRecords } from "./planRecords";

const server = useSharedServer();

const takeSeat = (user, vehicle) => user.put(`${vehicle.path}/riders/${user.id}`);

/** Priya drives the Tacoma. */
async function createRides(seats: number) {
  const crew = await createNewsCrew(server);
  const tacoma = await addVehicle(crew.priya, crew.tripPath, { seats });
  const fetchVehicles = () => fetchRecords(crew.maya, crew.tripPath, "vehicle");
  return { ...crew, tacoma, fetchVehicles };
}

test("of two who take the last seat at once, one gets it and the other is told who", async () => {
  const { maya, sam, tacoma, fetchVehicles } = await createRides(2);

  const responses = await Promise.all([maya, sam].map(user => takeSeat(user, tacoma)));

  const [{ riderIds }] = await fetchVehicles();
  const winnerName = riderIds[0] === maya.id ? "Maya" : "Sam";
  expect(riderIds).toHaveLength(1);
  expect(responses.find(({ status }) => status === 409)?.body).toEqual({
    code: "no_seat_left",
    message: `The last seat in Tacoma went to ${winnerName}.`,
  });
});

test("a seat in another car ends the first, and leaves a seat in a boat", async () => {
  const { maya, sam, tacoma, tripPath, fetchVehicles } = await createRides(2);
  const raft = await addVehicle(maya, tripPath, { kind: "boat" });
  const van = await addVehicle(maya, tripPath);

  for (const vehicle of [tacoma, raft, van]) await takeSeat(sam, vehicle);

  expect((await fetchVehicles()).map(({ riderIds }) => riderIds)).toEqual([[], [sam.id], [sam.id]]);
});

test("a refused move keeps the seat that the person had", async () => {
  const { maya, sam, tacoma, tripPath, fetchVehicles } = await createRides(2);
  const fullCar = await addVehicle(maya, tripPath, { seats: 1 });
  await takeSeat(sam, tacoma);

  await takeSeat(sam, fullCar);

  expect(await fetchVehicles()).toMatchObject([{ riderIds: [sam.id] }, { riderIds: [] }]);
});

test("a driver cannot ride in another car", async () => {
  const { maya, tacoma, tripPath } = await createRides(2);
  await addVehicle(maya, tripPath);

  const response = await takeSeat(maya, tacoma);

  expect(response).toMatchObject({ status: 409, body: { code: "already_driving" } });
});

test("with fewer seats, the last rider loses theirs and is told", async () => {
  const { maya, sam, priya, tacoma, tripPath, fetchVehicles } = await createRides(3);
  for (const user of [maya, sam]) await takeSeat(user, tacoma);

  await priya.patch(tacoma.path, { seats: 2 });

  expect(await fetchVehicles()).toMatchObject([{ riderIds: [maya.id] }]);
  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    "Priya changed Tacoma, which now has no seat for you",
  ]);
});

test("a rider who becomes the driver swaps seats with the previous one", async () => {
  const { sam, priya, tacoma, fetchVehicles } = await createRides(2);
  await takeSeat(sam, tacoma);

  await priya.patch(tacoma.path, { driverId: sam.id });

  expect(await fetchVehicles()).toMatchObject([{ driverId: sam.id, riderIds: [priya.id] }]);
});

test("riders are told when their vehicle's note changes", async () => {
  const { sam, priya, tacoma, tripPath } = await createRides(2);
  await takeSeat(sam, tacoma);

  await priya.patch(tacoma.path, { note: "Leaves at 6, not 7" });

  expect(await fetchAddressedActivity(sam, tripPath)).toEqual(["Priya changed the note on Tacoma"]);
});

test("riders are told when their vehicle is deleted", async () => {
  const { maya, sam, tacoma, tripPath } = await createRides(2);
  await takeSeat(sam, tacoma);

  await maya.delete(tacoma.path);

  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    "Maya deleted Tacoma, which leaves Priya and you without a seat",
  ]);
});

test("a vehicle goes with a driver who leaves, and its riders are told", async () => {
  const { sam, priya, tacoma, tripPath, fetchVehicles } = await createRides(2);
  await takeSeat(sam, tacoma);

  await priya.delete(`${tripPath}/members/${priya.id}`);

  expect(await fetchVehicles()).toEqual([]);
  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    "Tacoma went with its driver, which leaves you without a seat",
  ]);
});

test("a rider who leaves frees their seat", async () => {
  const { sam, tacoma, tripPath, fetchVehicles } = await createRides(2);
  await takeSeat(sam, tacoma);

  await sam.delete(`${tripPath}/members/${sam.id}`);

  expect(await fetchVehicles()).toMatchObject([{ riderIds: [] }]);
});

test.each([false, true])(
  "a vehicle's name leaves the activity with its driver's account (left first: %s)",
  async hasLeft => {
    const { maya, sam, priya, tacoma, tripPath } = await createRides(2);
    await maya.put(`${tacoma.path}/riders/${sam.id}`);
    if (hasLeft) await priya.delete(`${tripPath}/members/${priya.id}`);

    await priya.delete("/me");

    expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
      "Maya gave you a seat in a vehicle",
      "A vehicle went with its driver, which leaves you without a seat",
    ]);
  },
);
