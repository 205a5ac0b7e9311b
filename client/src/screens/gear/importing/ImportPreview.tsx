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
import { PreviewItem } from "./PreviewItem";
import {
  buildPreviewRows,
  findDuplicateIndexes,
  type PreviewList,
  type PreviewRow,
} from "./previewRows";

/** The trip that receives the items. */
export interface ImportTarget {
  gear: readonly GearFields[];
  isAdding: boolean;
  addItems(items: GearFields[]): void;
}

interface ImportPreviewProps extends PropsWithChildren {
  list: PreviewList;
  target: ImportTarget;
  /** Blocks adding, because the weights are not final. */
  isAwaitingUnit?: boolean;
}

/** The one preview of starter lists, copies and files. `children` appear above the rows. */
export function ImportPreview({
  list,
  target,
  isAwaitingUnit,
  children,
}: ImportPreviewProps): ReactNode {
  const styles = useStyles();
  const { unitSystem } = useProfile();
  // A snapshot, because `target.gear` includes the new items while the screen closes.
  const [existingGear] = useState(target.gear);
  const [duplicateIndexes] = useState(() => findDuplicateIndexes(list.items, existingGear));
  const [excludedIndexes, setExcluded] = useKeySet(duplicateIndexes);
  const [collapsedKeys, setCollapsed] = useKeySet<string>();

  const selectedItems = list.items.filter((_item, index) => !excludedIndexes.has(index));
  const totalGrams = sumWeight(selectedItems);
  const isAllSelected = excludedIndexes.size === 0;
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
            item={row.item}
            unitSystem={unitSystem}
            isDuplicate={duplicateIndexes.includes(row.itemIndex)}
            isSelected={!excludedIndexes.has(row.itemIndex)}
            onSelect={isSelected => setExcluded([row.itemIndex], !isSelected)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <View style={[styles.column, styles.fill]}>
        <FlashList
          data={buildPreviewRows(list, collapsedKeys)}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          contentContainerStyle={styles.content}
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
                  onPress={() => setExcluded([...list.items.keys()], isAllSelected)}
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
            label={
              isAwaitingUnit
                ? "Choose a unit first"
                : `Add ${formatCount(selectedItems.length, "item")}`
            }
            disabled={isAwaitingUnit || isOverLimit || selectedItems.length === 0}
            loading={target.isAdding}
            onPress={() => target.addItems(selectedItems)}
          />
        </View>
      </View>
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
