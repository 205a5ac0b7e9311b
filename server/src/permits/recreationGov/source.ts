import type { Settings } from "../../core/settings";
import type { PermitSource } from "../../gateways/permitSource";
import { fetchCatalogue } from "./catalogue";
import { fetchContent } from "./content";
import type { Endpoint } from "./http";
import { fetchLotteryFeed } from "./lotteries";
import { fetchPhotos } from "./photos";

export type ProviderSettings = Pick<Settings, "RECREATION_GOV_URL" | "RIDB_URL" | "RIDB_API_KEY">;

/** RIDB is the provider's official API. It needs a key and has no lottery data. */
export function getRidbEndpoint({
  RIDB_URL,
  RIDB_API_KEY,
}: ProviderSettings): Endpoint | undefined {
  return RIDB_API_KEY ? { baseUrl: RIDB_URL, headers: { apikey: RIDB_API_KEY } } : undefined;
}

export function createRecreationGovSource(settings: ProviderSettings): PermitSource {
  const site = { baseUrl: settings.RECREATION_GOV_URL };
  const ridb = getRidbEndpoint(settings);
  return {
    fetchCatalogue: signal => fetchCatalogue(site, signal),
    fetchContent: (facilityId, signal) => fetchContent(site, facilityId, signal),
    fetchPhotos: (facilityId, signal) => fetchPhotos(site, ridb, facilityId, signal),
    fetchLotteryFeed: signal => fetchLotteryFeed(site, signal),
  };
}
