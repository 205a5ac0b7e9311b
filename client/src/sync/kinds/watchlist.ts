import icon from "@iconify-icons/mdi/bell-outline";
import * as z from "zod";
import { type ChangeDefinition, defineAccountChange } from "../changeDefinition";

export const WATCHLIST_QUEUE_ID = "watchlist";

const watchSubject = {
  icon,
  queueId: WATCHLIST_QUEUE_ID,
  getSubjectIds: ({ permitId }) => [permitId],
  getSubjectName: ({ permitId }, { permits }) => permits.get(permitId)?.name ?? permitId,
  listTypedText: () => [],
} satisfies Partial<ChangeDefinition<{ permitId: string }>> & { queueId: string };

export const changes = [
  defineAccountChange({
    type: "watch.add",
    fields: { permitId: z.string(), watchedAt: z.string().optional() },
    ...watchSubject,
    buildRequest: ({ permitId, watchedAt }) => ({
      method: "POST",
      url: "/watch",
      data: { permitId, watchedAt },
    }),
    describe: (_change, name) => `Watch ${name}`,
  }),

  defineAccountChange({
    type: "watch.edit",
    fields: { permitId: z.string(), notify: z.boolean() },
    ...watchSubject,
    buildRequest: ({ permitId, notify }) => ({
      method: "PATCH",
      url: `/watch/${permitId}`,
      data: { notify },
    }),
    describe: ({ notify }, name) => `Turn ${notify ? "on" : "off"} alerts for ${name}`,
  }),

  defineAccountChange({
    type: "watch.chooseWindows",
    fields: { permitId: z.string(), windowIds: z.array(z.string()).nullable() },
    ...watchSubject,
    buildRequest: ({ permitId, windowIds }) => ({
      method: "PATCH",
      url: `/watch/${permitId}`,
      data: { windowIds },
    }),
    describe: (_change, name) => `Choose the lotteries to watch for ${name}`,
  }),

  defineAccountChange({
    type: "watch.remove",
    fields: { permitId: z.string() },
    ...watchSubject,
    buildRequest: ({ permitId }) => ({ method: "DELETE", url: `/watch/${permitId}` }),
    describe: (_change, name) => `Unwatch ${name}`,
  }),
];
