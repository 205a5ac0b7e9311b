import { addFile, buildLargePdf, PDF } from "@trailmuster/server/test/files/sampleFiles";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { getNextChunkBytes } from "@/sync/files/download";
import { test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

/** It arrives in two chunks. */
const LARGE_PDF = buildLargePdf(30_000);

async function refreshDevice(device) {
  await device.engine.refresh();
  await waitForIdle(device);
}

function listDownloadedIds({ network }) {
  return network.requests.flatMap(request => /^GET .*\/files\/(.+)/.exec(request)?.[1] ?? []);
}

function getCopyState(device, fileId: string) {
  return device.read(device.engine.copies.states)[fileId];
}

function startUpload({ engine }, tripId: string, bytes: Buffer) {
  const readBytes = async () => new Uint8Array(bytes).buffer;
  return engine.uploads.start(tripId, { name: "Map.pdf", size: bytes.length, readBytes });
}

/** Returns the file of a past trip that the device has open. */
async function openPastTripFile({ maya, device }) {
  const trip = await createTrip(maya, { startDate: "2020-01-01", endDate: "2020-01-02" });
  await addFile(maya, `/trips/${trip.id}`, { bytes: LARGE_PDF });
  await device.openTrip(trip.id);
  await refreshDevice(device);
  return device.getView(trip.id).files[0];
}

test("an upcoming trip's file downloads by itself, and opens offline after a restart", async ({
  crew,
}) => {
  const { jonas, device, tripId, tripUrl } = crew;
  const { id } = await addFile(jonas, tripUrl, { bytes: LARGE_PDF });
  await refreshDevice(device);
  await device.engine.handleBackground();
  device.setConnected(false);

  await device.restart();

  const { files } = await device.openTrip(tripId);
  expect(await device.engine.copies.requestUri(files[0])).toBe(`memory:${id}`);
  expect(LARGE_PDF.equals(device.fileStore.copies.get(id))).toBe(true);
});

test("a past trip's file does not download by itself", async ({ crew }) => {
  await openPastTripFile(crew);

  expect(listDownloadedIds(crew.device)).toEqual([]);
});

test("the permit downloads before a smaller file", async ({ crew, openDevice }) => {
  const { jonas, tripUrl } = crew;
  const map = await addFile(jonas, tripUrl);
  const permit = await addFile(jonas, tripUrl, { bytes: LARGE_PDF });
  await jonas.patch(permit.path, { isPermit: true });

  const device = await openDevice(jonas);

  expect([...new Set(listDownloadedIds(device))]).toEqual([permit.id, map.id]);
});

test("a download resumes at the chunk that a captive portal replaced", async ({ crew }) => {
  const { engine, network, fileStore } = crew.device;
  const file = await openPastTripFile(crew);
  network.readFaults = [undefined, "captivePortal"];
  await expect(engine.copies.requestUri(file)).rejects.toThrow();

  await engine.copies.requestUri(file);

  expect(listDownloadedIds(crew.device)).toHaveLength(3);
  expect(LARGE_PDF.equals(fileStore.copies.get(file.id))).toBe(true);
});

test("a download waits while a change is being sent", async ({ crew }) => {
  const { jonas, device, tripId, tripUrl } = crew;
  device.network.writeFaults = ["delayReply"];
  await device.engine.submit({ type: "safety.checkOut", tripId, checkOut: {} });
  const { id } = await addFile(jonas, tripUrl);
  await device.engine.refreshTrip(tripId);
  await advanceTime(1000, device);
  expect(listDownloadedIds(device)).toEqual([]);

  device.network.releaseDelayed();
  await advanceTime(1000, device);

  expect(listDownloadedIds(device)).toEqual([id]);
});

test("a file whose deletion the device missed does not hold up the next one", async ({ crew }) => {
  const { jonas, device, tripId, tripUrl } = crew;
  device.network.writeFaults = ["delayReply"];
  await device.engine.submit({ type: "preferences.edit", patch: { unitSystem: "metric" } });
  const deletedFile = await addFile(jonas, tripUrl);
  const nextFile = await addFile(jonas, tripUrl, { bytes: LARGE_PDF });
  await device.engine.refreshTrip(tripId);
  await advanceTime(1000, device);
  device.network.makeSocketsHalfOpen();
  await jonas.delete(deletedFile.path);

  device.network.releaseDelayed();
  await advanceTime(1000, device);

  expect(listDownloadedIds(device)).toEqual([deletedFile.id, nextFile.id, nextFile.id]);
});

test("a chunk takes two seconds on a link of 50 kbit/s", () => {
  expect(getNextChunkBytes(62_500, 10_000)).toBe(12_500);
});

test("a copy that storage refuses is not called saved, nor fetched again", async ({ crew }) => {
  const { jonas, device, tripUrl } = crew;
  device.fileStore.write = () => Promise.reject(new Error("The disk is full"));
  const { id } = await addFile(jonas, tripUrl);

  await refreshDevice(device);
  await refreshDevice(device);

  expect(getCopyState(device, id)).toEqual({ status: "failed" });
  expect(listDownloadedIds(device)).toEqual([id]);
});

test.for(["file", "membership", "trip"])(
  "a copy goes when its %s is deleted",
  async (record, { crew }) => {
    const { maya, jonas, device, tripUrl } = crew;
    const { path } = await addFile(jonas, tripUrl);
    await refreshDevice(device);
    expect(device.fileStore.copies.size).toBe(1);

    await jonas.delete(
      { file: path, membership: `${tripUrl}/members/${maya.id}`, trip: tripUrl }[record],
    );
    await refreshDevice(device);

    expect(device.fileStore.copies.size).toBe(0);
  },
);

test("an upload is saved on the device without a download", async ({ crew }) => {
  const { device, tripId } = crew;

  await startUpload(device, tripId, PDF);
  await waitForIdle(device);

  expect(getCopyState(device, device.getView(tripId).files[0].id)).toEqual({ status: "saved" });
  expect(listDownloadedIds(device)).toEqual([]);
});

test("an upload whose reply is lost makes one file", async ({ crew }) => {
  const { device, tripId } = crew;
  device.network.writeFaults = ["loseReply"];

  const result = startUpload(device, tripId, PDF);
  await advanceTime(1000, device);

  expect(await result).toBe(true);
  expect(device.getView(tripId).files).toHaveLength(1);
});

test("an upload in progress holds up no change", async ({ crew }) => {
  const { maya, device, tripId } = crew;
  device.network.writeFaults = ["delayReply"];
  startUpload(device, tripId, PDF);
  await waitForIdle(device);

  await device.engine.submit({ type: "safety.checkOut", tripId, checkOut: {} });
  await waitForIdle(device);

  expect(device.read(device.engine.uploads.items)).toHaveLength(1);
  expect(device.getView(tripId).safety[0].checkedOutBy).toBe(maya.id);
});

test("an unsupported file is refused before it is sent", async ({ crew }) => {
  const { device, tripId } = crew;

  await startUpload(device, tripId, Buffer.from("<html>"));

  expect(device.read(device.engine.uploads.items)).toMatchObject([
    { failure: { canRetry: false } },
  ]);
  expect(device.network.requests.join()).not.toContain("/files/");
});
