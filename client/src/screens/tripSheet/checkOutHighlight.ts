import type { Safety } from "@trailmuster/contract/safety";
import { formatZonedTime } from "@trailmuster/contract/zonedTime";
import { match } from "ts-pattern";
import type { Highlight } from "@/components/layout/HighlightCard";
import type { CheckOutState } from "@/sync/optimistic/checkOut";

export function getCheckOutHighlight(
  state: CheckOutState,
  { dueOutAt, timeZone }: Safety,
): Highlight & { message: string } {
  return match<CheckOutState, Highlight & { message: string }>(state)
    .with({ status: "none" }, () => ({
      tint: "blue",
      overline: "Not checked out yet",
      title: dueOutAt ? `Due out ${formatZonedTime(dueOutAt, timeZone)}` : "Is everyone out?",
      message: "Say so once everyone is out. It shows on the page for someone at home.",
    }))
    .with({ status: "unsent" }, () => ({
      tint: "amber",
      overline: "Only on this device",
      title: "“We're out” is not sent yet",
      message:
        "Nobody at home can see it. Open Trailmuster when you have signal, and check that it was sent.",
    }))
    .with({ status: "refused" }, ({ reason }) => ({
      tint: "red",
      overline: "Not checked out",
      title: "“We're out” was not sent",
      message: reason,
    }))
    .with({ status: "sent" }, ({ checkedOutAt }) => ({
      tint: "green",
      overline: `Checked out ${formatZonedTime(checkedOutAt, timeZone)}`,
      title: "“We're out” was sent",
      message: "It shows on the page for someone at home. They get no message, so tell them too.",
    }))
    .with({ status: "withdrawalUnsent" }, () => ({
      tint: "amber",
      overline: "Only on this device",
      title: "“We're out” is not taken back yet",
      message: "Until this is sent, the page for someone at home may still say that you're out.",
    }))
    .exhaustive();
}
