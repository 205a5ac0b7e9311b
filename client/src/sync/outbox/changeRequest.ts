import type { HttpRequest } from "@/services/api/transport";
import type { Change } from "../changes";

/** Returns the HTTP request that makes `change`. */
export function buildChangeRequest(change: Change): HttpRequest<unknown> {
  const tripUrl = "tripId" in change ? `/trips/${change.tripId}` : "";
  switch (change.type) {
    case "trip.create":
      return { method: "POST", url: "/trips", data: { id: change.tripId, ...change.fields } };
    case "trip.edit":
      return { method: "PATCH", url: tripUrl, data: change.patch };
    case "gear.add":
      return { method: "POST", url: `${tripUrl}/gear/batch`, data: { items: change.items } };
    case "gear.edit":
      return { method: "PATCH", url: `${tripUrl}/gear/${change.itemId}`, data: change.patch };
    case "gear.claim":
      return { method: "POST", url: `${tripUrl}/gear/${change.itemId}/claim`, data: change.claim };
    case "gear.unclaim":
      return {
        method: "DELETE",
        url: `${tripUrl}/gear/${change.itemId}/claim`,
        params: change.unclaim,
      };
    case "gear.delete":
      return { method: "DELETE", url: `${tripUrl}/gear/${change.itemId}` };
    case "message.send": {
      const { messageId: id, text, writtenAt } = change;
      return { method: "POST", url: `${tripUrl}/messages`, data: { id, text, writtenAt } };
    }
    case "message.delete":
      return { method: "DELETE", url: `${tripUrl}/messages/${change.messageId}` };
    case "permit.link":
      return { method: "PUT", url: `${tripUrl}/permits/${change.permitId}` };
    case "permit.unlink":
      return { method: "DELETE", url: `${tripUrl}/permits/${change.permitId}` };
    case "entry.save":
      return {
        method: "PUT",
        url: `${tripUrl}/permits/${change.permitId}/entry`,
        data: change.fields,
      };
    case "entry.delete":
      return { method: "DELETE", url: `${tripUrl}/permits/${change.permitId}/entry` };
    case "watch.add":
      return { method: "POST", url: "/watch", data: { permitId: change.permitId } };
    case "watch.edit":
      return { method: "PATCH", url: `/watch/${change.permitId}`, data: { notify: change.notify } };
    case "watch.remove":
      return { method: "DELETE", url: `/watch/${change.permitId}` };
    case "preferences.edit":
      return { method: "PATCH", url: "/me", data: change.patch };
  }
}
