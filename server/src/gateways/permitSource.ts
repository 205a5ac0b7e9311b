import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit, PermitDetail } from "@trailmuster/contract/permits";

export type PermitLocation = Pick<Permit, "lat" | "lon" | "state" | "timeZone">;

export interface CatalogueRecord extends PermitLocation {
  id: string;
  name: string;
  facilityName: string;
  city: string;
  summary: string;
  previewUrl: string | null;
}

export interface PermitContent extends PermitLocation {
  overview: string;
  lotteryRules: string;
  importantDates: PermitDetail["importantDates"];
}

export interface PermitPhoto {
  url: string;
  credit: string;
}

export type FeedWindow = Omit<LotteryWindow, "fetchedAt">;

export interface SourceList<Item> {
  items: Item[];
  /** One message for each record that was skipped as invalid. */
  problems: string[];
}

/** The permit provider. Each call is one attempt, and rejects with a `PermitSourceError`. */
export interface PermitSource {
  fetchCatalogue(signal: AbortSignal): Promise<SourceList<CatalogueRecord>>;
  /** Resolves to null if the provider marks the permit as inactive. */
  fetchContent(facilityId: string, signal: AbortSignal): Promise<PermitContent | null>;
  fetchPhotos(facilityId: string, signal: AbortSignal): Promise<PermitPhoto[]>;
  fetchLotteryFeed(signal: AbortSignal): Promise<SourceList<FeedWindow>>;
}

export class PermitSourceError extends Error {
  /** `status` is the provider's HTTP error status, if it sent one. */
  constructor(
    message: string,
    readonly status?: number,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "PermitSourceError";
  }
}

export function hasSourceStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof PermitSourceError && statuses.some(status => status === error.status);
}
