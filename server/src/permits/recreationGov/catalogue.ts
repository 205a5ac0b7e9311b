import * as z from "zod";
import {
  type CatalogueRecord,
  PermitSourceError,
  type SourceList,
} from "../../gateways/permitSource";
import {
  coordinateSchema,
  facilityIdSchema,
  isAllowedPhotoUrl,
  optionalTextSchema,
  timeZoneSchema,
  toCoordinates,
  toPermitId,
  toStateCode,
} from "./fields";
import { type Endpoint, fetchJson, parseRecords } from "./http";
import { convertHtml, formatName, isTestRecordName } from "./text";

// The provider's maximum.
const PAGE_SIZE = 500;
// There are a few hundred permits. A larger total means that the `fq` filter was ignored.
const MAX_RECORD_COUNT = 5000;
// A search record's description is the whole web page run together, about 19 KB.
const MAX_SUMMARY_LENGTH = 300;
const MAX_SUMMARY_HTML_LENGTH = 1500;

const pageSchema = z.object({
  total: z.int().max(MAX_RECORD_COUNT),
  results: z.array(z.unknown()).nullish(),
});

const recordSchema = z.object({
  entity_id: facilityIdSchema,
  entity_type: z.string(),
  name: optionalTextSchema.pipe(z.string().min(1)),
  parent_name: optionalTextSchema,
  city: optionalTextSchema,
  state_code: optionalTextSchema,
  addresses: z.array(z.object({ state_code: optionalTextSchema })).catch([]),
  latitude: coordinateSchema,
  longitude: coordinateSchema,
  description: z.string().catch(""),
  preview_image_url: optionalTextSchema,
  time_zone: timeZoneSchema,
});

function toCatalogueRecord(record: z.infer<typeof recordSchema>, site: Endpoint): CatalogueRecord {
  const previewUrl = record.preview_image_url;
  return {
    id: toPermitId(record.entity_id),
    name: formatName(record.name),
    facilityName: formatName(record.parent_name),
    city: record.city,
    summary: convertHtml(record.description.slice(0, MAX_SUMMARY_HTML_LENGTH), MAX_SUMMARY_LENGTH),
    ...toCoordinates(record.latitude, record.longitude),
    state: toStateCode(record.state_code) ?? toStateCode(record.addresses[0]?.state_code ?? ""),
    timeZone: record.time_zone,
    previewUrl: isAllowedPhotoUrl(previewUrl, site.baseUrl) ? previewUrl : null,
  };
}

async function fetchAllPages(site: Endpoint, signal: AbortSignal): Promise<unknown[]> {
  const records: unknown[] = [];
  let total: number;
  do {
    // A plain `entity_type` parameter does not filter; `fq` does.
    const path = `/api/search?fq=entity_type:permit&size=${PAGE_SIZE}&start=${records.length}`;
    const page = await fetchJson(site, path, pageSchema, signal);
    // Saving an empty or partial catalogue would hide permits from search for a day.
    if (!page.results?.length) throw new PermitSourceError(`GET ${path} returned no results`);
    records.push(...page.results);
    total = page.total;
  } while (records.length < total);
  return records;
}

export async function fetchCatalogue(
  site: Endpoint,
  signal: AbortSignal,
): Promise<SourceList<CatalogueRecord>> {
  const { items, problems } = parseRecords(await fetchAllPages(site, signal), recordSchema);
  const permits = items.filter(
    record => record.entity_type === "permit" && !isTestRecordName(record.name),
  );
  if (permits.length === 0) throw new PermitSourceError('no record has entity_type "permit"');
  // Records can repeat across pages.
  const permitsById = new Map(permits.map(record => [record.entity_id, record]));
  return {
    items: [...permitsById.values()].map(record => toCatalogueRecord(record, site)),
    problems,
  };
}
