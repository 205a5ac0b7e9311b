import * as z from "zod";
import type { PermitContent } from "../../gateways/permitSource";
import {
  coordinateSchema,
  facilityIdSchema,
  optionalTextSchema,
  timeZoneSchema,
  toCoordinates,
  toStateCode,
} from "./fields";
import { type Endpoint, fetchJson } from "./http";
import { convertHtml } from "./text";

// These bound what each device saves per permit.
const MAX_SECTION_LENGTH = 5000;
const MAX_IMPORTANT_DATES = 50;

const importantDateSchema = z.object({
  description: optionalTextSchema,
  display_order: z.number().catch(0),
  start_date: optionalTextSchema,
  end_date: optionalTextSchema,
});

// `media`, `lotteries` and `has_lottery` are left out: they are empty or wrong in real responses.
const payloadSchema = z.object({
  id: facilityIdSchema,
  is_inactive: z.boolean().catch(false),
  description: z
    .object({ description: optionalTextSchema, lottery_information: optionalTextSchema })
    .nullish(),
  latitude: coordinateSchema,
  longitude: coordinateSchema,
  time_zone: timeZoneSchema,
  addresses: z.array(z.object({ state: optionalTextSchema })).catch([]),
  important_dates: z.array(importantDateSchema.nullable().catch(null)).nullish(),
});
const responseSchema = z.object({ payload: payloadSchema });

function toPermitContent(payload: z.infer<typeof payloadSchema>): PermitContent {
  const importantDates = (payload.important_dates ?? [])
    .flatMap(row => (row?.description ? [row] : []))
    .sort((a, b) => a.display_order - b.display_order)
    .slice(0, MAX_IMPORTANT_DATES)
    .map(row => ({
      description: row.description,
      dates: [...new Set([row.start_date, row.end_date])].filter(Boolean).join(" – "),
    }));
  return {
    overview: convertHtml(payload.description?.description ?? "", MAX_SECTION_LENGTH),
    lotteryRules: convertHtml(payload.description?.lottery_information ?? "", MAX_SECTION_LENGTH),
    importantDates,
    ...toCoordinates(payload.latitude, payload.longitude),
    state: toStateCode(payload.addresses[0]?.state ?? ""),
    timeZone: payload.time_zone,
  };
}

export async function fetchContent(
  site: Endpoint,
  facilityId: string,
  signal: AbortSignal,
): Promise<PermitContent | null> {
  const path = `/api/permitcontent/${facilityId}`;
  const { payload } = await fetchJson(site, path, responseSchema, signal);
  return payload.is_inactive ? null : toPermitContent(payload);
}
