import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { getFacilityId } from "@trailmuster/contract/permitId";
import {
  type CatalogueRecord,
  type FeedWindow,
  hasSourceStatus,
  type PermitContent,
  type PermitPhoto,
  PermitSourceError,
  type SourceList,
} from "../../gateways/permitSource";
import { fetchRidbPhotos } from "./photos";
import { createRecreationGovSource, getRidbEndpoint, type ProviderSettings } from "./source";

interface Inspection {
  summary: string;
  /** How the response differs from what the adapter expects. Empty if the check passed. */
  differences: string[];
}

type CheckResult = Inspection & { name: string };

/** A renamed optional field raises no error in the adapter: it is just empty in every record. */
function findEmptyFields<Item>(
  items: readonly Item[],
  keysByWireName: Record<string, keyof Item>,
): string[] {
  return Object.entries(keysByWireName)
    .filter(([, key]) => !items.some(item => item[key]))
    .map(([wireName]) => `no record has a usable ${wireName}`);
}

function describeSkipped(problems: readonly string[]): string {
  return problems.length > 0 ? `, ${problems.length} skipped (first: ${problems[0]})` : "";
}

function inspectCatalogue({ items, problems }: SourceList<CatalogueRecord>): Inspection {
  const statelessCount = items.filter(record => !record.state).length;
  return {
    summary: `${items.length} permits, ${statelessCount} without a state${describeSkipped(problems)}`,
    differences: findEmptyFields(items, {
      parent_name: "facilityName",
      state_code: "state",
      latitude: "lat",
      time_zone: "timeZone",
      preview_image_url: "previewUrl",
    }),
  };
}

function inspectFeed(
  { items, problems }: SourceList<FeedWindow>,
  example: FeedWindow | undefined,
): Inspection {
  const summary = `${items.length} windows${describeSkipped(problems)}`;
  if (!example) return { summary, differences: ["no inventory_id is in the catalogue"] };
  return {
    summary: `${summary}; ${example.permitId} opens ${example.opensAt}, closes ${example.closesAt}`,
    differences: findEmptyFields(items, { announced_at: "resultsAt" }),
  };
}

function inspectContent(content: PermitContent | null): Inspection {
  if (!content) return { summary: "failed", differences: ["the permit is unknown or inactive"] };
  return {
    summary: `${content.importantDates.length} important dates`,
    differences: findEmptyFields([content], { "description.description": "overview" }),
  };
}

function inspectPhotos(photos: PermitPhoto[]): Inspection {
  return {
    summary: `${photos.length} photos`,
    differences: findEmptyFields(photos, { url: "url" }),
  };
}

/** Calls each endpoint once, in sequence, and makes no request after a 403 or 429. */
export async function checkRecreationGov(settings: ProviderSettings): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  let isRateLimited = false;

  async function runCheck<Data>(
    name: string,
    fetchData: (signal: AbortSignal) => Promise<Data>,
    inspect: (data: Data) => Inspection,
  ): Promise<Data | undefined> {
    if (isRateLimited) return undefined;
    try {
      const data = await fetchData(AbortSignal.timeout(REQUEST_TIMEOUT_MS));
      results.push({ name, ...inspect(data) });
      return data;
    } catch (error) {
      if (!(error instanceof PermitSourceError)) throw error;
      results.push({ name, summary: "failed", differences: [error.message] });
      isRateLimited = hasSourceStatus(error, 403, 429);
      return undefined;
    }
  }

  // RIDB is checked separately, because the adapter hides its failure by using the site's photos.
  const site = createRecreationGovSource({ ...settings, RIDB_API_KEY: undefined });
  const ridb = getRidbEndpoint(settings);

  const catalogue = await runCheck("Catalogue", site.fetchCatalogue, inspectCatalogue);
  const findExample = ({ items }: SourceList<FeedWindow>): FeedWindow | undefined =>
    items.find(({ permitId }) => !catalogue || catalogue.items.some(({ id }) => id === permitId));
  const feed = await runCheck("Lottery feed", site.fetchLotteryFeed, list =>
    inspectFeed(list, findExample(list)),
  );
  const permitId = (feed && findExample(feed)?.permitId) ?? catalogue?.items[0]?.id;
  if (!permitId) return results;

  const id = getFacilityId(permitId);
  await runCheck(`Detail of ${id}`, signal => site.fetchContent(id, signal), inspectContent);
  await runCheck(`Site photos of ${id}`, signal => site.fetchPhotos(id, signal), inspectPhotos);
  if (ridb) {
    await runCheck(
      `RIDB photos of ${id}`,
      signal => fetchRidbPhotos(ridb, id, signal),
      inspectPhotos,
    );
  }
  return results;
}
