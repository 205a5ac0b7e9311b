import { GEAR_LIMIT_MESSAGE, type GearFields } from "@trailmuster/contract/gear";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { formatCount } from "@trailmuster/contract/pluralize";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { randomUUID } from "expo-crypto";
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { ActionBar } from "@/components/layout/ActionBar";
import { CardSegment } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { VirtualList } from "@/components/lists/VirtualList";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { centeredColumn, spacing } from "@/core/theme";
import { sumWeight } from "../gearWeight";
import { SectionToggle } from "../SectionToggle";
import { useGearScope } from "../useGearScope";
import { useKeySet } from "../useKeySet";
import { BringersSection } from "./BringersSection";
import {
  type BringerChoice,
  buildGearList,
  extractInlineBringers,
  type GearList,
  listBringers,
} from "./bringers";
import { FixItemDialog } from "./FixItemDialog";
import { PreviewItem } from "./PreviewItem";
import type { PreviewEntry, PreviewList } from "./previewEntries";
import { buildPreviewRows, listInitiallyCollapsedKeys, type PreviewRow } from "./previewRows";
import { usePreviewEntries } from "./usePreviewEntries";

/** The trip that receives the items. */
export interface ImportTarget {
  tripId: string;
  gear: readonly GearFields[];
  isAdding: boolean;
  addList(list: GearList): void;
}

const getRowKey = (row: PreviewRow): string => row.key;
const getRowType = (row: PreviewRow): string => row.type;

interface ImportPreviewProps extends PropsWithChildren {
  list: PreviewList;
  target: ImportTarget;
  /** Why `list` is not final. It disables the Add button, and replaces its label. */
  blockedLabel?: string;
}

/** The one preview of starter lists, copies and files. `children` appear above the rows. */
export function ImportPreview({
  list,
  target,
  blockedLabel,
  children,
}: ImportPreviewProps): ReactNode {
  const scope = useGearScope(target.tripId);
  const { unitSystem, crew } = scope;
  const listWithBringers = useMemo(() => extractInlineBringers(list, crew), [list, crew]);
  const { entries, selectEntries, fixEntry } = usePreviewEntries(listWithBringers, target.gear);
  const [bringerChoices, setBringerChoices] = useState(new Map<string, BringerChoice>());
  const [collapsedKeys, setCollapsed] = useKeySet(listInitiallyCollapsedKeys(list));
  const [openEntry, setOpenEntry] = useState<PreviewEntry>();

  const selectedEntries = entries.filter(entry => entry.isSelected);
  const listedEntries = entries.filter(entry => entry.isSelected || !entry.isSkipped);
  const omittedDuplicateCount = listedEntries.filter(
    entry => entry.isDuplicate && !entry.isSelected,
  ).length;
  const bringers = listBringers(selectedEntries, scope, bringerChoices);
  const totalGrams = sumWeight(selectedEntries.map(entry => entry.item));
  const isAllSelected = selectedEntries.length === listedEntries.length;
  const isOverLimit = target.gear.length + selectedEntries.length > COUNT_LIMITS.gearItemsPerTrip;

  function renderRow(row: PreviewRow): ReactElement {
    if (row.type === "section") {
      const { key, title, count, isCollapsed } = row;
      return (
        <SectionToggle
          sectionKey={key}
          title={title}
          count={count}
          isCollapsed={isCollapsed}
          onCollapse={setCollapsed}
        />
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === "report" ? (
          <ListRow title={row.title} subtitle={row.reason} titleColor="warning" />
        ) : (
          <PreviewItem
            entry={row.entry}
            unitSystem={unitSystem}
            onSelect={selectEntries}
            onOpen={setOpenEntry}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <View style={[styles.column, styles.fill]}>
        <VirtualList
          rows={buildPreviewRows(entries, list.skipped, collapsedKeys)}
          renderRow={renderRow}
          getRowKey={getRowKey}
          getRowType={getRowType}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {children}
              {bringers.length > 0 && (
                <BringersSection
                  scope={scope}
                  bringers={bringers}
                  onChoose={({ key }, choice) =>
                    setBringerChoices(new Map(bringerChoices).set(key, choice))
                  }
                />
              )}
              <Section
                title={joinDetails([
                  `${selectedEntries.length} of ${listedEntries.length} selected`,
                  totalGrams > 0 && formatTotalWeight(totalGrams, unitSystem),
                ])}
                action={{
                  label: isAllSelected ? "Select none" : "Select all",
                  onPress: () => selectEntries(entries, !isAllSelected),
                }}
              />
            </View>
          }
        />
      </View>
      <ActionBar>
        {omittedDuplicateCount > 0 && (
          <Text
            variant="small"
            color="quiet"
            aria-live="polite"
          >{`Leaves out ${formatCount(omittedDuplicateCount, "item")} that the trip has already.`}</Text>
        )}
        <FieldError message={isOverLimit ? GEAR_LIMIT_MESSAGE : null} />
        <Button
          label={blockedLabel ?? `Add ${formatCount(selectedEntries.length, "item")}`}
          disabled={blockedLabel !== undefined || isOverLimit || selectedEntries.length === 0}
          loading={target.isAdding}
          onPress={() => target.addList(buildGearList(selectedEntries, bringers, randomUUID))}
        />
      </ActionBar>
      {openEntry && (
        <FixItemDialog
          scope={scope}
          item={openEntry.item}
          onFix={fields => fixEntry(openEntry, fields)}
          onDismiss={() => setOpenEntry(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: centeredColumn,
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.md },
});
