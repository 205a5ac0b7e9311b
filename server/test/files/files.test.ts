import { randomUUID } from "node:crypto";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { parse as parseContentDisposition } from "content-disposition";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { fileContents, files } from "../../src/files/models";
import { parseCommand } from "../../src/moderation/commands";
import { createTrip } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";
import { addFile, buildLargePdf, GPX, PDF, putFile } from "./sampleFiles";

const server = useSharedServer();

async function downloadFile(user, path: string) {
  const headers = { authorization: `Bearer ${user.token}` };
  const response = await fetch(server.url + path, { headers });
  return { headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

async function fetchDownloadName(user, path: string) {
  const { headers } = await downloadFile(user, path);
  return parseContentDisposition(headers.get("content-disposition")).parameters.filename;
}

async function fetchFiles(user, tripId: string) {
  const { events } = await fetchSnapshot(user, tripId);
  return events.filter(({ type }) => type === "file.changed").map(({ record }) => record);
}

async function fetchLastAction(user, tripPath: string) {
  return (await user.get(`${tripPath}/activity`)).body.items.at(-1).action;
}

function countStoredContents(fileId: string) {
  return server.context.db.$count(fileContents, eq(fileContents.fileId, fileId));
}

describe("an upload", () => {
  test("keeps its name, and takes its type from its bytes", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const name = 'Río "Grande"; 50% 🛶.pdf';

    await addFile(member, tripPath, { name, bytes: GPX });

    expect(await fetchFiles(organizer, trip.id)).toMatchObject([
      { name, type: "gpx", size: GPX.length, uploadedBy: member.id },
    ]);
  });

  test("of the largest size keeps its bytes", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const bytes = buildLargePdf(BYTE_LIMITS.file);

    const { path } = await addFile(member, tripPath, { bytes });

    expect((await downloadFile(organizer, path)).bytes.equals(bytes)).toBe(true);
  });

  test("of a web page is refused, whatever its name", async () => {
    const { member, tripPath } = await createCrew(server);

    const response = await putFile(member, tripPath, { bytes: Buffer.from("<html>%PDF-</html>") });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
  });

  test("past the trip's total is refused", async () => {
    const { member, tripPath } = await createCrew(server);
    const { id } = await addFile(member, tripPath);
    const size = BYTE_LIMITS.filesPerTrip - PDF.length;
    await server.context.db.update(files).set({ size }).where(eq(files.id, id));

    const responses = await Promise.all([putFile(member, tripPath), putFile(member, tripPath)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 413]);
  });

  test("that is repeated after a lost reply makes one file", async () => {
    const { member, trip, tripPath } = await createCrew(server);
    const { id } = await addFile(member, tripPath);

    expect((await putFile(member, tripPath, { id })).status).toBe(204);
    expect(await fetchFiles(member, trip.id)).toHaveLength(1);
  });

  test("that is repeated does not restore a deleted file", async () => {
    const { member, trip, tripPath } = await createCrew(server);
    const { id, path } = await addFile(member, tripPath);
    await member.delete(path);

    await putFile(member, tripPath, { id });

    expect(await fetchFiles(member, trip.id)).toEqual([]);
  });

  test("replaces no file", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const otherTrip = await createTrip(member);
    const { id, path } = await addFile(member, tripPath);

    const responses = [
      await putFile(member, tripPath, { id, bytes: GPX }),
      await putFile(organizer, tripPath, { id }),
      await putFile(member, `/trips/${otherTrip.id}`, { id }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill("id_conflict"));
    expect((await downloadFile(member, path)).bytes).toEqual(PDF);
  });
});

describe("a download", () => {
  test("cannot run as a page", async () => {
    const { member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath, { name: "route.html", bytes: GPX });

    const { headers } = await downloadFile(member, path);

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": "attachment; filename=route.html.gpx",
      "content-security-policy": expect.stringContaining("sandbox"),
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  });

  test.each([
    { name: 'Río "Grande"; 50% 🛶.pdf', expected: 'Río "Grande"; 50% 🛶.pdf' },
    { name: "../a\r\nb.pdf", expected: "..-a--b.pdf" },
  ])("of $name is named $expected", async ({ name, expected }) => {
    const { member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath, { name });

    expect(await fetchDownloadName(member, path)).toBe(expected);
  });

  test("can be a part of the file", async () => {
    const { member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath);

    const { bytes } = await downloadFile(member, `${path}?offset=1&length=3`);

    expect(bytes.toString()).toBe("PDF");
  });

  test("that starts past the end is refused", async () => {
    const { member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath);

    expect((await member.get(`${path}?offset=${PDF.length}`)).status).toBe(400);
  });

  test("of a GPX file is compressed", async () => {
    const { member, tripPath } = await createCrew(server);
    const bytes = Buffer.from(`<gpx>${'<trkpt lat="1" lon="2"/>'.repeat(1000)}</gpx>`);
    const { path } = await addFile(member, tripPath, { bytes });

    const download = await downloadFile(member, path);

    expect(download.headers.get("content-encoding")).toMatch(/gzip|br/);
    expect(download.bytes.equals(bytes)).toBe(true);
  });
});

test("marking a file as the permit unmarks the previous one", async () => {
  const { organizer, member, trip, tripPath } = await createCrew(server);
  const first = await addFile(organizer, tripPath);
  const second = await addFile(organizer, tripPath);
  await organizer.patch(first.path, { isPermit: true });

  await member.patch(second.path, { isPermit: true });

  const permitFiles = (await fetchFiles(member, trip.id)).filter(file => file.isPermit);
  expect(permitFiles).toMatchObject([{ id: second.id }]);
});

describe("a file", () => {
  test("loses its bytes and name when its uploader deletes it", async () => {
    const { member, trip, tripPath } = await createCrew(server);
    const { stamp } = await fetchSnapshot(member, trip.id);
    const { id, path } = await addFile(member, tripPath, { name: "Tax return.pdf" });

    await member.delete(path);

    const { body } = await member.get(`${tripPath}/changes?since=${stamp}`);
    expect(JSON.stringify(body)).toContain(id);
    expect(JSON.stringify(body)).not.toContain("Tax return");
    expect(await countStoredContents(id)).toBe(0);
  });

  test("that the organizer deletes is named to its uploader", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath);

    await organizer.delete(path);

    expect(await fetchLastAction(member, tripPath)).toEqual({
      type: "file.deleted",
      name: "Permit.pdf",
      uploaderId: member.id,
    });
  });

  test("stays with the crew when its uploader leaves", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const { path } = await addFile(member, tripPath);

    await member.delete(`${tripPath}/members/${member.id}`);

    expect((await organizer.get(path)).status).toBe(200);
    expect((await member.get(path)).status).toBe(404);
  });

  test("goes with its uploader's account, even after they left", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const kept = await addFile(organizer, tripPath);
    const { id } = await addFile(member, tripPath);
    await member.delete(`${tripPath}/members/${member.id}`);

    await member.delete("/me");

    expect(await fetchFiles(organizer, trip.id)).toMatchObject([{ id: kept.id }]);
    expect(await countStoredContents(id)).toBe(0);
  });

  test("loses its name in the activity with its uploader's account", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const { id } = await addFile(member, tripPath);
    await organizer.delete(`${tripPath}/files/${id}`);

    await member.delete("/me");

    const { items } = (await organizer.get(`${tripPath}/activity`)).body;
    expect(items.find(({ action }) => action.type === "file.deleted").action.name).toBe("a file");
  });

  test("goes with its trip", async () => {
    const { organizer, tripPath } = await createCrew(server);
    const { id } = await addFile(organizer, tripPath);

    await organizer.delete(tripPath);

    expect(await countStoredContents(id)).toBe(0);
  });
});

describe("the operator", () => {
  const runCommand = (...commandLine: string[]) => parseCommand(commandLine)(server.context);

  test("lists the files of an account's trips", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const { id } = await addFile(member, tripPath);

    expect(JSON.parse(await runCommand("files", organizer.email))).toMatchObject({ id });
  });

  test("removes a file, and its uploader is told", async () => {
    const { member, tripPath } = await createCrew(server);
    const { id } = await addFile(member, tripPath);

    await runCommand("remove-file", id);

    expect(await countStoredContents(id)).toBe(0);
    expect(await fetchLastAction(member, tripPath)).toEqual({
      type: "file.moderated",
      uploaderId: member.id,
    });
  });

  test("is told of an unknown id", async () => {
    await expect(runCommand("remove-file", randomUUID())).rejects.toThrow("No file has the id");
  });
});
