import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import * as z from "zod";
import { hasSourceStatus, type PermitPhoto } from "../../gateways/permitSource";
import { isAllowedPhotoUrl, optionalTextSchema } from "./fields";
import { type Endpoint, fetchJson, parseRecords } from "./http";

const flagSchema = z.boolean().catch(false);

const siteResponseSchema = z.object({ result: z.array(z.unknown()).nullable() });
const siteItemSchema = z.object({
  url: optionalTextSchema.pipe(z.url()),
  credits: optionalTextSchema,
  mime_type: z.string().catch("image/jpeg"),
  position: z.number().catch(0),
  is_primary: flagSchema,
  is_public: flagSchema,
  is_deactivated: flagSchema,
  is_virtual_tour: flagSchema,
});

const ridbResponseSchema = z.object({ RECDATA: z.array(z.unknown()).nullable() });
const ridbItemSchema = z.object({
  URL: optionalTextSchema.pipe(z.url()),
  Credits: optionalTextSchema,
  MediaType: z.string(),
  IsPrimary: flagSchema,
});

async function fetchSitePhotos(
  site: Endpoint,
  path: string,
  signal: AbortSignal,
): Promise<PermitPhoto[]> {
  const { result } = await fetchJson(site, path, siteResponseSchema, signal);
  return parseRecords(result ?? [], siteItemSchema)
    .items.filter(item => item.is_public && !item.is_deactivated)
    .filter(item => item.mime_type.startsWith("image/") && !item.is_virtual_tour)
    .sort((a, b) => Number(b.is_primary) - Number(a.is_primary) || a.position - b.position)
    .map(item => ({ url: item.url, credit: item.credits }));
}

export async function fetchRidbPhotos(
  ridb: Endpoint,
  facilityId: string,
  signal: AbortSignal,
): Promise<PermitPhoto[]> {
  const path = `/facilities/${facilityId}/media?limit=50`;
  const { RECDATA } = await fetchJson(ridb, path, ridbResponseSchema, signal);
  return parseRecords(RECDATA ?? [], ridbItemSchema)
    .items.filter(item => item.MediaType === "Image")
    .sort((a, b) => Number(b.IsPrimary) - Number(a.IsPrimary))
    .map(item => ({ url: item.URL, credit: item.Credits }));
}

function selectUsablePhotos(photos: PermitPhoto[], site: Endpoint): PermitPhoto[] {
  return photos
    .filter(({ url }) => isAllowedPhotoUrl(url, site.baseUrl))
    .filter(({ url }, index, all) => all.findIndex(photo => photo.url === url) === index)
    .slice(0, COUNT_LIMITS.galleryPhotos);
}

/** Returns the photos of the first lookup that has any. It is empty only if no lookup failed. */
export async function fetchPhotos(
  site: Endpoint,
  ridb: Endpoint | undefined,
  facilityId: string,
  signal: AbortSignal,
): Promise<PermitPhoto[]> {
  // It is unconfirmed which of the site's two entity types serves permits.
  const lookups = ["asset", "permit"].map(entityType => ({
    run: () => fetchSitePhotos(site, `/api/media/public/${entityType}/${facilityId}`, signal),
    rateLimitStatuses: [403, 429],
  }));
  if (ridb) {
    // From RIDB, 403 means a revoked key, which must not pause the requests for lottery dates.
    lookups.unshift({
      run: () => fetchRidbPhotos(ridb, facilityId, signal),
      rateLimitStatuses: [429],
    });
  }
  let lastError: unknown;
  for (const { run, rateLimitStatuses } of lookups) {
    try {
      const photos = selectUsablePhotos(await run(), site);
      if (photos.length > 0) return photos;
    } catch (error) {
      if (hasSourceStatus(error, ...rateLimitStatuses)) throw error;
      if (!hasSourceStatus(error, 400, 404)) lastError = error;
    }
  }
  if (lastError) throw lastError;
  return [];
}
