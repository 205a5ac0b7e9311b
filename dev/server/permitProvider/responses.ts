// Builds records in Recreation.gov's wire format.
import { PHOTOS_PER_PERMIT } from "./landscape";
import type { SamplePermit } from "./samplePermits";
import type { SampleWindow } from "./sampleWindows";

const UNSET_TIME = "0001-01-01T00:00:00Z";

const LOTTERY_RULES_HTML = `<p>These are sample rules. Check the booking site for the real ones.</p>
  <ul><li>Each person may apply once, as the trip leader or as an alternate.</li>
  <li>Winners must accept and pay by the deadline, or the permit is released.</li>
  <li>The permit holder must be on the trip and carry photo ID.</li></ul>`;

function getPhotoUrl(photoOrigin: string, permit: SamplePermit, index: number): string {
  return `${photoOrigin}/photos/${permit.facilityId}/${index}.webp`;
}

export function buildSearchRecord(permit: SamplePermit, photoOrigin: string): object {
  return {
    id: `${permit.facilityId}_permit`,
    entity_id: permit.facilityId,
    entity_type: "permit",
    name: permit.name,
    parent_name: permit.parkName,
    city: permit.city,
    state_code: permit.state,
    latitude: permit.lat.toFixed(14),
    longitude: permit.lon.toFixed(14),
    description: permit.description,
    preview_image_url: getPhotoUrl(photoOrigin, permit, 0),
    time_zone: permit.timeZone,
  };
}

function buildImportantDates(permit: SamplePermit, windows: SampleWindow[]): object[] {
  const formatDate = (time: string | number): string =>
    new Date(time).toLocaleDateString("en-US", { dateStyle: "long", timeZone: permit.timeZone });
  return windows
    .flatMap(({ opensAt, closesAt, resultsAt }) => [
      {
        description: "Applications accepted",
        start_date: formatDate(opensAt),
        end_date: formatDate(closesAt),
      },
      {
        description: "Applicants notified",
        start_date: formatDate(resultsAt ?? closesAt),
        end_date: "",
      },
    ])
    .map((row, index) => ({ ...row, display_order: index + 1 }));
}

export function buildContentPayload(permit: SamplePermit, windows: SampleWindow[]): object {
  return {
    id: permit.facilityId,
    name: permit.name,
    description: {
      description: `<p>${permit.description}</p>`,
      lottery_information: permit.lottery ? LOTTERY_RULES_HTML : "",
    },
    latitude: permit.lat,
    longitude: permit.lon,
    time_zone: permit.timeZone,
    addresses: null,
    is_inactive: false,
    important_dates:
      permit.lottery === "daily" || permit.lottery === "weekly"
        ? null
        : buildImportantDates(permit, windows),
  };
}

export function buildMediaItems(permit: SamplePermit, photoOrigin: string): object[] {
  return Array.from({ length: PHOTOS_PER_PERMIT }, (_, index) => ({
    url: getPhotoUrl(photoOrigin, permit, index),
    credits: "Trailmuster sample art",
    mime_type: "image/jpeg",
    position: index,
    is_primary: index === 0,
    is_public: true,
    is_deactivated: false,
  }));
}

export function buildLotteryRun(facilityId: string, window: SampleWindow): object {
  return {
    id: window.id ?? `${facilityId}-${new Date(window.opensAt).getTime()}`,
    name: window.name ?? "",
    status: "LotteryStatusActive",
    inventory_id: facilityId,
    inventory_type: "permit",
    inventory_info: { facility_id: facilityId },
    open_at: new Date(window.opensAt).toISOString(),
    close_at: new Date(window.closesAt).toISOString(),
    announced_at: window.resultsAt ? new Date(window.resultsAt).toISOString() : UNSET_TIME,
  };
}
