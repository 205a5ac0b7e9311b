import { useNavigation } from "@react-navigation/native";
import { isShortWindow } from "@trailmuster/contract/dailyLottery";
import { formatDay } from "@trailmuster/contract/dates";
import { findCurrentWindow, findLastOpenedWindow } from "@trailmuster/contract/lottery";
import type { WatchItem } from "@trailmuster/contract/watch";
import type { ReactNode } from "react";
import { Switch } from "@/components/controls/Switch";
import { PendingMark } from "@/components/feedback/PendingMark";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { PermitRow } from "@/components/permits/PermitRow";
import { Text } from "@/components/text/Text";
import { describeChosenWindows } from "@/core/lotteryText";
import { useNow } from "@/hooks/useNow";
import { useSync } from "@/hooks/useSync";

/** A lottery is posted only weeks ahead, so the last opening is the best guide to the next. */
function describeLastOpening({ permit }: WatchItem, nowMs: number): string | null {
  const windows = permit.windows ?? [];
  const lastWindow = findLastOpenedWindow(windows, nowMs);
  if (!lastWindow || findCurrentWindow(windows, nowMs)) return null;
  const seasons = windows.filter(window => !isShortWindow(window.opensAt, window.closesAt));
  const { opensAt } = findLastOpenedWindow(seasons, nowMs) ?? lastWindow;
  return `Last opened ${formatDay(opensAt, nowMs)}`;
}

function WatchNotes({ item, nowMs }: { item: WatchItem; nowMs: number }): ReactNode {
  const notes = [
    describeLastOpening(item, nowMs),
    item.notify && describeChosenWindows(item, nowMs),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="quiet">
      {notes.join("\n")}
    </Text>
  );
}

interface WatchSectionProps {
  title: string;
  items: (WatchItem & { isPending: boolean })[];
}

export function WatchSection({ title, items }: WatchSectionProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { submit } = useSync();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {items.map(item => {
          const { permitId, permit, notify, isPending } = item;
          return (
            <PermitRow
              key={permitId}
              permit={permit}
              onPress={() => navigation.navigate("Permit", { permitId })}
              control={
                <Switch
                  label={`Alerts for ${permit.name}`}
                  checked={notify}
                  onChange={checked => submit({ type: "watch.edit", permitId, notify: checked })}
                />
              }
            >
              <WatchNotes item={item} nowMs={nowMs} />
              {isPending && <PendingMark />}
            </PermitRow>
          );
        })}
      </CardList>
    </Section>
  );
}
