import { FlashList } from "@shopify/flash-list";
import { GEAR_LIMIT_MESSAGE, type GearFields } from "@trailmuster/contract/gear";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { CardSegment } from "@/components/layout/Card";
import { ListCell } from "@/components/lists/ListCell";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { formatCount } from "@/core/pluralize";
import { sizes, spacing } from "@/core/theme";
import { useProfile } from "@/hooks/useSession";
import { createStyles } from "@/hooks/useTheme";
import { sumWeight } from "../gearWeight";
import { joinDetails } from "../itemLabels";
import { SectionToggle } from "../SectionToggle";
import { useKeySet } from "../useKeySet";
import { FixItemDialog } from "./FixItemDialog";
import { PreviewItem } from "./PreviewItem";
import { type PreviewEntry, type PreviewList, toGearFields } from "./previewEntries";
import { buildPreviewRows, listInitiallyCollapsedKeys, type PreviewRow } from "./previewRows";
import { usePreviewEntries } from "./usePreviewEntries";

/** The trip that receives the items. */
export interface ImportTarget {
  tripId: string;
  gear: readonly GearFields[];
  isAdding: boolean;
  addItems(items: GearFields[]): void;
}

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
  const styles = useStyles();
  const { unitSystem } = useProfile();
  // A snapshot, because `target.gear` includes the new items while the screen closes.
  const [existingGear] = useState(target.gear);
  const { entries, selectEntries, fixEntry } = usePreviewEntries(list, existingGear);
  const [collapsedKeys, setCollapsed] = useKeySet(listInitiallyCollapsedKeys(list));
  const [openEntry, setOpenEntry] = useState<PreviewEntry>();

  const selectedItems = entries.filter(entry => entry.isSelected).map(toGearFields);
  const totalGrams = sumWeight(selectedItems);
  const isAllSelected = selectedItems.length === entries.length;
  const isOverLimit = existingGear.length + selectedItems.length > COUNT_LIMITS.gearItemsPerTrip;

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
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
            onSelect={isSelected => selectEntries([row.entry], isSelected)}
            onOpen={() => setOpenEntry(row.entry)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <View style={[styles.column, styles.fill]}>
        <FlashList
          data={buildPreviewRows(entries, list.skipped, collapsedKeys)}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          contentContainerStyle={styles.content}
          // A change of columns moves the rows, and the header must stay where it was tapped.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={styles.header}>
              {children}
              <View style={styles.selection}>
                <Text weight="semibold" style={styles.fill}>
                  {joinDetails([
                    `${selectedItems.length} of ${list.items.length} selected`,
                    totalGrams > 0 && formatTotalWeight(totalGrams, unitSystem),
                  ])}
                </Text>
                <Button
                  variant="text"
                  compact
                  label={isAllSelected ? "Select none" : "Select all"}
                  onPress={() => selectEntries(entries, !isAllSelected)}
                />
              </View>
            </View>
          }
        />
      </View>
      <View style={styles.footer}>
        <View style={[styles.column, styles.footerContent]}>
          <FieldError message={isOverLimit ? GEAR_LIMIT_MESSAGE : null} />
          <Button
            label={blockedLabel ?? `Add ${formatCount(selectedItems.length, "item")}`}
            disabled={blockedLabel !== undefined || isOverLimit || selectedItems.length === 0}
            loading={target.isAdding}
            onPress={() => target.addItems(selectedItems)}
          />
        </View>
      </View>
      {openEntry && (
        <FixItemDialog
          tripId={target.tripId}
          item={openEntry.item}
          onFix={fields => fixEntry(openEntry, fields)}
          onDismiss={() => setOpenEntry(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { width: "100%", maxWidth: sizes.contentWidth, alignSelf: "center" },
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.md },
  selection: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
