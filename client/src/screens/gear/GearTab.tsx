import plusIcon from "@iconify-icons/mdi/plus";
import type { GearItem } from "@trailmuster/contract/gear";
import { memo, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { ActionBar } from "@/components/layout/ActionBar";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useListLayout } from "@/hooks/useListLayout";
import { useTripField } from "@/hooks/useTrips";
import { type AddedItem, GearChecklist, type GearMode } from "./GearChecklist";
import { GearEmptyState } from "./GearEmptyState";
import { GearItemDialogs } from "./GearItemDialogs";
import type { ItemTask } from "./ItemDetailsDialog";
import { QuickAdd } from "./QuickAdd";
import { useGearScope } from "./useGearScope";

const AddItemBar = memo(function AddItemBar({ onPress }: { onPress(): void }): ReactNode {
  return (
    <ActionBar>
      <Button label="Add item" icon={plusIcon} onPress={onPress} />
    </ActionBar>
  );
});

export const GearTab = memo(function GearTab({ tripId }: { tripId: string }): ReactNode {
  const scope = useGearScope(tripId);
  const gear = useTripField(tripId, "gear");
  const [opened, setOpened] = useState<{ item: GearItem; task?: ItemTask }>();
  const [addedItem, setAddedItem] = useState<AddedItem>();
  const [mode, setMode] = useState<GearMode>("viewing");
  const [layout, measureLayout] = useListLayout();
  const openItem = useCallback((item: GearItem, task?: ItemTask) => setOpened({ item, task }), []);
  const openQuickAdd = useCallback(() => setMode("adding"), []);
  const closeQuickAdd = useCallback(() => setMode("viewing"), []);
  // Its form is slow to build, and most visits add nothing.
  const [isQuickAddMounted, setIsQuickAddMounted] = useState(false);
  if (mode === "adding" && !isQuickAddMounted) setIsQuickAddMounted(true);
  if (!gear) {
    return (
      <ScrollContent>
        <SkeletonList />
      </ScrollContent>
    );
  }

  // A table has the button in its toolbar, which leaves more room for rows.
  const hasAddBar =
    gear.length === 0 ? mode !== "adding" : mode === "viewing" && layout !== "table";
  return (
    <View onLayout={measureLayout} style={styles.tab}>
      {gear.length === 0 ? (
        <GearEmptyState tripId={tripId} />
      ) : (
        <GearChecklist
          scope={scope}
          gear={gear}
          addedItem={addedItem}
          layout={layout}
          mode={mode}
          onChangeMode={setMode}
          onOpenItem={openItem}
        />
      )}
      {hasAddBar && <AddItemBar onPress={openQuickAdd} />}
      {isQuickAddMounted && (
        <QuickAdd
          scope={scope}
          isOpen={mode === "adding"}
          onAdded={setAddedItem}
          onClose={closeQuickAdd}
        />
      )}
      {opened && (
        <GearItemDialogs
          scope={scope}
          item={gear.find(({ id }) => id === opened.item.id) ?? { ...opened.item, deleted: true }}
          task={opened.task}
          onOpen={openItem}
          onDismiss={() => setOpened(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ tab: { flex: 1 } });
