import { LOTTERY_ENTRY_STATUSES } from "@trailmuster/contract/lotteryEntries";
import { pickItem } from "../support/actionInput";

export const PERMIT_IDS = ["FAC-445860-445860", "FAC-250014-250014"];

export const changeActions = [
  {
    type: "permit.link",
    build: ({ choice }) => ({ permitId: pickItem(PERMIT_IDS, choice), permitName: "Permit" }),
  },
  { type: "permit.unlink", build: ({ choice }) => ({ permitId: pickItem(PERMIT_IDS, choice) }) },
  {
    type: "entry.save",
    build: ({ choice, text }) => ({
      permitId: PERMIT_IDS[0],
      fields: { status: pickItem(LOTTERY_ENTRY_STATUSES, choice), note: text, acceptBy: null },
    }),
  },
  { type: "entry.delete", build: () => ({ permitId: PERMIT_IDS[0] }) },
  { type: "watch.add", build: () => ({ permitId: PERMIT_IDS[0] }) },
  { type: "watch.edit", build: () => ({ permitId: PERMIT_IDS[0], notify: false }) },
  {
    type: "watch.chooseWindows",
    build: ({ text }) => ({ permitId: PERMIT_IDS[0], windowIds: [text] }),
  },
  { type: "watch.remove", build: () => ({ permitId: PERMIT_IDS[0] }) },
];
