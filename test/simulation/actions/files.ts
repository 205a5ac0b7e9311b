import { randomUUID } from "node:crypto";
import { GPX } from "@trailmuster/server/test/files/sampleFiles";
import { expect } from "vitest";
import { pickItem } from "../support/actionInput";

export const changeActions = [
  {
    type: "file.markPermit",
    build({ view, choice }) {
      const file = pickItem(view.files, choice);
      return file && { fileId: file.id, isPermit: !file.isPermit };
    },
  },
  {
    type: "file.delete",
    hasUndo: true,
    build({ view, choice }) {
      const file = pickItem(view.files, choice);
      return file && { fileId: file.id };
    },
  },
];

export const onlineActions = [
  {
    weight: 9,
    run: (api, { view, text }) =>
      api.request({
        method: "PUT",
        url: `/trips/${view.trip.id}/files/${randomUUID()}`,
        params: { name: `${text}.gpx` },
        headers: { "content-type": "application/octet-stream" },
        data: GPX,
      }),
  },
];

export function assertTripInvariants({ files }) {
  expect(files.filter(file => file.isPermit).length).toBeLessThanOrEqual(1);
}
