import { getWindowStage } from "@trailmuster/contract/entryWindows";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";
import type { WatchItem } from "@trailmuster/contract/watch";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { CheckboxRow } from "@/components/controls/CheckboxRow";
import { Dialog } from "@/components/dialogs/Dialog";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { describeChosenWindows, describeWindowDates, getWindowName } from "@/core/lotteryText";
import { useNow } from "@/hooks/useNow";
import { useWatchlist } from "@/hooks/useSavedPermits";
import { useSync } from "@/hooks/useSync";

interface WindowsDialogProps {
  watch: WatchItem;
  windows: readonly LotteryWindow[];
  onDismiss(): void;
}

function WindowsDialog({ watch, windows, onDismiss }: WindowsDialogProps): ReactNode {
  const { submit } = useSync();
  const nowMs = useNow();
  const [chosenIds, setChosenIds] = useState(
    windows.map(({ id }) => id).filter(id => watch.windowIds?.includes(id)),
  );

  function saveChoice(): void {
    const windowIds = chosenIds.length > 0 ? chosenIds : null;
    submit({ type: "watch.chooseWindows", permitId: watch.permitId, windowIds });
    onDismiss();
  }

  function renderWindow(window: LotteryWindow): ReactNode {
    const isChosen = chosenIds.includes(window.id);
    const toggleWindow = (): void =>
      setChosenIds(isChosen ? chosenIds.filter(id => id !== window.id) : [...chosenIds, window.id]);
    return (
      <CheckboxRow
        key={window.id}
        label={getWindowName(window, nowMs)}
        hint={describeWindowDates(window, nowMs)}
        checked={isChosen}
        onChange={toggleWindow}
      />
    );
  }

  return (
    <Dialog
      title="Choose lotteries"
      dismissLabel="Cancel"
      onDismiss={onDismiss}
      actions={<Button label={`Watch ${chosenIds.length || "all"}`} onPress={saveChoice} />}
    >
      <Text variant="small" color="quiet">
        Tick the ones you want alerts for. With none ticked, you hear about every one.
      </Text>
      {windows.map(renderWindow)}
    </Dialog>
  );
}

/** Lets a watcher of a permit with several lotteries ask for some of them only. */
export function WatchedWindows({ permit }: { permit: Permit }): ReactNode {
  const nowMs = useNow();
  const watch = useWatchlist().items.find(item => item.permitId === permit.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const windows = (permit.windows ?? []).filter(window =>
    ["upcoming", "open"].includes(getWindowStage(window, nowMs)),
  );
  if (!watch?.notify || (windows.length < 2 && !watch.windowIds)) return null;
  return (
    <>
      <CardList>
        <ListRow
          title="Choose lotteries"
          subtitle={describeChosenWindows(watch, nowMs) ?? "You get alerts for all of them"}
          onPress={() => setIsDialogOpen(true)}
        />
      </CardList>
      {isDialogOpen && (
        <WindowsDialog watch={watch} windows={windows} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
