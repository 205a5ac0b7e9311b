import { getLocalDate } from "@trailmuster/contract/dates";
import { getHoldState, listHeldPermits } from "@trailmuster/contract/heldPermits";
import { getShortPermitName } from "@trailmuster/contract/permitNames";
import { formatNameList } from "@/core/nameList";
import { useNow } from "@/hooks/useNow";
import { useLotterySources } from "./useLotterySources";

/** Returns a paragraph to append to the question before `memberId` leaves, or "" if they won nothing. */
export function useHolderWarning(tripId: string, memberId: string | undefined): string {
  const sources = useLotterySources(tripId);
  const nowMs = useNow();
  if (!sources) return "";
  const today = getLocalDate(nowMs);
  const wins = listHeldPermits(sources).filter(
    win => win.holderId === memberId && getHoldState(win, today) !== "past",
  );
  if (!wins[0]) return "";
  const isOwn = memberId === sources.actor.memberId;
  const permitNames = formatNameList(wins.map(win => getShortPermitName(win.permitName)));
  return `\n\n${isOwn ? "You" : wins[0].holderName} won ${permitNames}, and most permits are valid only if their holder comes along. The win stays on the trip as “Holder left”, and its reminders stop.`;
}
