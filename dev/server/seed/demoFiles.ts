import { randomUUID } from "node:crypto";
import { toZonedInstant } from "@trailmuster/contract/zonedTime";
import escapeHtml from "escape-html";
import sharp from "sharp";
import type { SeededTrip } from "./seededTrip";

export interface DemoSafety {
  contactName: string;
  whoToCall: string;
  timeZone: string;
  dueOut: { day: number; time: string };
  callForHelp: { day: number; time: string };
}

function drawPermit([title = "", ...lines]: readonly string[]): Promise<Buffer> {
  const rows = lines.map(
    (line, index) => `<text x="60" y="${280 + index * 64}">${escapeHtml(line)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="850" height="1100" font-family="sans-serif" font-size="32">
    <rect width="850" height="1100" fill="white"/>
    <rect width="850" height="180" fill="#3F5B3A"/>
    <text x="60" y="108" font-size="36" font-weight="bold" fill="white">${escapeHtml(title)}</text>
    ${rows.join("")}
    <text x="60" y="1030" fill="#B91C1C">Sample data. This is not a permit.</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Uploads a picture of `lines`, whose first is the title, and marks it as the permit. */
export async function addPermitFile(
  { crew, organizer, path }: SeededTrip,
  lines: readonly string[],
): Promise<void> {
  const filePath = `${path}/files/${randomUUID()}`;
  await crew[organizer].put(filePath, await drawPermit(lines), {
    params: { name: "Permit.png" },
    headers: { "Content-Type": "application/octet-stream" },
  });
  await crew[organizer].patch(filePath, { isPermit: true });
}

export async function addSafety(
  { crew, organizer, path, getDate }: SeededTrip,
  { dueOut, callForHelp, ...fields }: DemoSafety,
): Promise<void> {
  const [dueOutAt, callForHelpAt] = [dueOut, callForHelp].map(({ day, time }) =>
    toZonedInstant({ date: getDate(day), time }, fields.timeZone),
  );
  await crew[organizer].put(`${path}/safety`, { ...fields, dueOutAt, callForHelpAt });
}
