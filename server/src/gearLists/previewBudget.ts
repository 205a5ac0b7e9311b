import { ApiError } from "@trailmuster/contract/errors";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { isZipArchive } from "./fileType";

const MAX_COST = BYTE_LIMITS.gearListFile;
const MIN_COST = MAX_COST / 32;
const USER_BUDGET = 2 * MAX_COST;
const TOTAL_BUDGET = 8 * MAX_COST;
const RETRY_AFTER_SECONDS = 2;

/** The cost is in bytes of text. A workbook's is unknown until it is unpacked. */
function estimateCost(bytes: Uint8Array): number {
  return isZipArchive(bytes) ? MAX_COST : Math.max(bytes.length, MIN_COST);
}

/** Bounds the previews that are queued or running in this process. */
export class PreviewBudget {
  private readonly reservations = new Set<{ userId: string; cost: number }>();

  /** Throws 429 or 503 if `bytes` do not fit. The returned function releases the reservation. */
  reserveFor(userId: string, bytes: Uint8Array): () => void {
    const reservation = { userId, cost: estimateCost(bytes) };
    let userCost = reservation.cost;
    let totalCost = reservation.cost;
    for (const other of this.reservations) {
      totalCost += other.cost;
      if (other.userId === userId) userCost += other.cost;
    }
    if (userCost > USER_BUDGET) {
      const message = "Your other lists are still being read. Try again in a moment.";
      throw new ApiError(429, "rate_limited", message, RETRY_AFTER_SECONDS);
    }
    if (totalCost > TOTAL_BUDGET) {
      const message = "A lot of lists are being read right now. Try again in a moment.";
      throw new ApiError(503, "server_busy", message, RETRY_AFTER_SECONDS);
    }
    this.reservations.add(reservation);
    return () => this.reservations.delete(reservation);
  }
}
