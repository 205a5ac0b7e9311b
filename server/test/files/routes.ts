import { randomUUID } from "node:crypto";
import type { TripScenario } from "../support/tripScenario";
import type { TripRoute } from "../trips/tripRoutes";
import { addFile, PDF } from "./sampleFiles";

async function createRecords({ owner, tripPath }: TripScenario) {
  return { fileId: (await addFile(owner, tripPath)).id, newFileId: randomUUID() };
}

export const ROUTES: TripRoute[] = [
  {
    route: "PUT /trips/:tripId/files/:fileId",
    member: 204,
    organizer: 204,
    createRecords,
    getParams: ({ params }) => ({ fileId: params.newFileId }),
    upload: { name: "Map.pdf", bytes: PDF },
  },
  { route: "GET /trips/:tripId/files/:fileId", member: 200, organizer: 200, createRecords },
  {
    route: "PATCH /trips/:tripId/files/:fileId",
    member: 204,
    organizer: 204,
    createRecords,
    getBody: () => ({ isPermit: true }),
  },
  { route: "DELETE /trips/:tripId/files/:fileId", member: 403, organizer: 204, createRecords },
];
