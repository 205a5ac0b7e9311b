import type { Change } from "../changes";
import type { Selectors } from "../optimistic/selectors";
import type { Store } from "../state";
import type { Submission } from "./submission";

/** Reads the displayed names of the trip, and of the gear item or permit, that `change` alters. */
export function buildLabels(
  store: Store,
  selectors: Selectors,
  change: Change,
): Submission["labels"] {
  if (change.type === "trip.create") return { tripName: change.fields.name, subjectName: "" };
  if (change.type === "preferences.edit") return { tripName: "", subjectName: "" };
  if (!("tripId" in change)) {
    const permit = store.get(selectors.permits).get(change.permitId);
    return { tripName: "", subjectName: permit?.name ?? change.permitId };
  }
  const view = store.get(selectors.getTripView(change.tripId));
  const tripName = view?.trip.name ?? "";
  if (change.type === "permit.link") return { tripName, subjectName: change.permitName };
  if ("permitId" in change) {
    const link = view?.permits.find(({ permitId }) => permitId === change.permitId);
    return { tripName, subjectName: link?.permitName ?? change.permitId };
  }
  const item = "itemId" in change ? view?.gear.find(({ id }) => id === change.itemId) : undefined;
  return { tripName, subjectName: item?.name ?? "" };
}
