import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useTripField } from "@/hooks/useTrips";
import { type AddedItem, GearChecklist } from "./GearChecklist";
import { GearEmptyState } from "./GearEmptyState";
import { GearItemDialogs } from "./GearItemDialogs";
import { QuickAdd } from "./QuickAdd";
import { useGearScope } from "./useGearScope";

export const GearTab = memo(function GearTab({ tripId }: { tripId: string }): ReactNode {
  const scope = useGearScope(tripId);
  const gear = useTripField(tripId, "gear");
  const [openItemId, setOpenItemId] = useState<string>();
  const [addedItem, setAddedItem] = useState<AddedItem>();
  if (!gear) {
    return (
      <ScrollContent>
        <SkeletonList />
      </ScrollContent>
    );
  }

  const openItem = gear.find(item => item.id === openItemId);
  return (
    <View style={styles.tab}>
      {gear.length === 0 ? (
        <GearEmptyState tripId={tripId} />
      ) : (
        <GearChecklist scope={scope} gear={gear} addedItem={addedItem} onOpenItem={setOpenItemId} />
      )}
      <QuickAdd scope={scope} onAdded={setAddedItem} />
      {openItem && (
        <GearItemDialogs scope={scope} item={openItem} onDismiss={() => setOpenItemId(undefined)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ tab: { flex: 1 } });
