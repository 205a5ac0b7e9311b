import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";

const FETCHED_AT = "2027-01-01T00:00:00.000Z";

export function buildWindow(
  opensAt: string,
  closesAt: string,
  resultsAt: string | null = null,
): LotteryWindow {
  return {
    id: opensAt,
    permitId: "FAC-1-1",
    name: "",
    opensAt,
    closesAt,
    resultsAt,
    fetchedAt: FETCHED_AT,
  };
}

export function buildPermit(facilityId: string, fields: object = {}): Permit {
  return {
    id: `FAC-${facilityId}-${facilityId}`,
    facilityId,
    facilityName: "",
    name: "Granite Basin",
    description: "",
    lat: null,
    lon: null,
    photoUrls: [],
    state: null,
    timeZone: null,
    bookingUrl: `https://booking.example/${facilityId}`,
    fetchedAt: FETCHED_AT,
    windows: [],
    windowsFetchedAt: FETCHED_AT,
    ...fields,
  };
}
