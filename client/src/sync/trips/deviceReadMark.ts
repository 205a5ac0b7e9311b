import type { Member } from "@trailmuster/contract/members";
import { stampSchema } from "@trailmuster/contract/primitives";
import { readMarkSchema } from "@trailmuster/contract/readMarks";
import * as z from "zod";

const deviceReadMarkSchema = readMarkSchema.extend({
  /** The last `stamp` that came from another of the user's devices. */
  remoteStamp: stampSchema,
});
export type DeviceReadMark = z.infer<typeof deviceReadMarkSchema>;

export const EMPTY_READ_MARK: DeviceReadMark = { stamp: 0, activityStamp: 0, remoteStamp: 0 };

/** Format version 1 stored the `sentAt` of the last message read. */
const version1ReadMarkSchema = z.iso
  .datetime()
  .transform(sentAt => ({ ...EMPTY_READ_MARK, stamp: Date.parse(sentAt) }));

export const storedReadMarksSchema = z.record(
  z.string(),
  z.union([deviceReadMarkSchema, version1ReadMarkSchema]),
);

export function mergeReadMarks(
  mark: DeviceReadMark,
  { stamp = 0, activityStamp = 0, remoteStamp = 0 }: Partial<DeviceReadMark>,
): DeviceReadMark {
  return {
    stamp: Math.max(mark.stamp, stamp),
    activityStamp: Math.max(mark.activityStamp, activityStamp),
    remoteStamp: Math.max(mark.remoteStamp, remoteStamp),
  };
}

/** Whatever precedes the user's joining counts as seen. */
export function getEffectiveReadMark(
  mark: DeviceReadMark | undefined,
  ownMember: Member | undefined,
): DeviceReadMark {
  const stamp = ownMember?.joinedAt ? Date.parse(ownMember.joinedAt) : 0;
  return mergeReadMarks(mark ?? EMPTY_READ_MARK, { stamp, activityStamp: stamp });
}
