import {
  formatColumnName,
  type GearListOptions,
  type GearListPreview,
} from "@trailmuster/contract/gearLists";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "@/components/controls/Switch";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { SectionToggle } from "../SectionToggle";
import { ColumnButton } from "./ColumnButton";
import { applyChoice, type ColumnChoice } from "./columnChoices";

const HEADER_LABEL = "First row is a header";

interface ColumnsSectionProps {
  preview: GearListPreview;
  disabled: boolean;
  onChange(options: GearListOptions): void;
}

/** Shows how each table's columns were read, in a card for each table. */
export function ColumnsSection({ preview, disabled, onChange }: ColumnsSectionProps): ReactNode {
  const { hasHeader } = preview;
  // A choice sends every column's field, after which the server reports none as a guess.
  const [unconfirmedFlags, setUnconfirmedFlags] = useState<boolean[]>([]);
  const columns = preview.columns.map((column, index) =>
    unconfirmedFlags[index] ? { ...column, isGuess: true } : column,
  );
  const [isCollapsed, setIsCollapsed] = useState(false);
  const filledColumns = columns.filter(({ samples }) => samples.length > 0);
  const tableIndexes = [...new Set(filledColumns.map(({ tableIndex }) => tableIndex))];
  if (filledColumns.length === 0) return null;

  function chooseField(columnIndex: number, choice: ColumnChoice): void {
    setUnconfirmedFlags(columns.map(({ isGuess }, index) => isGuess && index !== columnIndex));
    onChange({ columns: applyChoice(columns, columnIndex, choice) });
  }

  function renderColumns(tableIndex: number): ReactNode {
    const firstIndex = columns.findIndex(column => column.tableIndex === tableIndex);
    return [...columns.entries()]
      .filter(([, column]) => column.tableIndex === tableIndex && column.samples.length > 0)
      .map(([columnIndex, column]) => (
        <ColumnButton
          key={columnIndex}
          name={formatColumnName(column.header, columnIndex - firstIndex)}
          column={column}
          disabled={disabled}
          onChoose={choice => chooseField(columnIndex, choice)}
        />
      ));
  }

  return (
    <View>
      <SectionToggle
        sectionKey="columns"
        title="Columns"
        count={`${filledColumns.filter(({ field }) => field).length} of ${filledColumns.length} used`}
        isCollapsed={isCollapsed}
        onCollapse={() => setIsCollapsed(!isCollapsed)}
      />
      {!isCollapsed && (
        <View style={styles.tables}>
          {filledColumns.some(({ isGuess }) => isGuess) && (
            <Text variant="small" color="warning">
              Some columns are a guess. Tap one to say what it holds.
            </Text>
          )}
          {tableIndexes.map(tableIndex => (
            <Card key={tableIndex}>
              <View style={styles.columns}>{renderColumns(tableIndex)}</View>
              {tableIndex === 0 && hasHeader !== null && (
                <View style={styles.switchRow}>
                  <Text variant="small" style={styles.switchLabel}>
                    {HEADER_LABEL}
                  </Text>
                  <Switch
                    label={HEADER_LABEL}
                    checked={hasHeader}
                    onChange={isChecked => onChange({ hasHeader: isChecked })}
                  />
                </View>
              )}
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tables: { gap: spacing.sm },
  // The margins hide the outer columns' borders under the card's own.
  columns: { flexDirection: "row", flexWrap: "wrap", marginRight: -1, marginBottom: -1 },
  switchRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  switchLabel: { flex: 1 },
});
