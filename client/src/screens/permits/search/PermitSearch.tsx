import type { Permit } from "@trailmuster/contract/permits";
import { formatCount } from "@trailmuster/contract/pluralize";
import { memo, type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Text } from "@/components/text/Text";
import { centeredColumn, spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { formatUpdatedTime } from "../formatUpdatedTime";
import { RequestPlaceholder } from "../RequestStatus";
import { ResultList } from "./ResultList";
import { SearchField } from "./SearchField";
import { StateFilter } from "./StateFilter";
import { usePermitSearch } from "./usePermitSearch";

interface PermitSearchProps {
  renderRow(permit: Permit): ReactNode;
  /** Listed first where they match, and all of them before anything is typed. */
  preferredPermits?: readonly Permit[];
}

const SearchResults = memo(function SearchResults({
  text,
  renderRow,
  preferredPermits = [],
}: PermitSearchProps & { text: string }): ReactNode {
  const nowMs = useNow();
  const [state, setState] = useState("");
  const { permits: results, request } = usePermitSearch({ q: text.trim(), state });
  const isPreferred = ({ id }: Permit): boolean =>
    preferredPermits.some(permit => permit.id === id);
  const isFiltered = text.trim() !== "" || state !== "";
  const permits = [
    ...(isFiltered ? results.filter(isPreferred) : preferredPermits),
    ...results.filter(permit => !isPreferred(permit)),
  ];
  const hasResults = permits.length > 0;
  return (
    <>
      <View style={[styles.column, styles.filterRow]}>
        <Text variant="caption" color="quiet" style={styles.summary}>
          {hasResults &&
            `${formatCount(permits.length, "permit")} · ${formatUpdatedTime(permits, nowMs)}`}
        </Text>
        <StateFilter state={state} onChange={setState} />
      </View>
      {hasResults ? (
        <ResultList
          permits={permits}
          searchKey={`${state}:${text}`}
          renderRow={renderRow}
          request={request}
        />
      ) : (
        <ScrollContent>
          {request.state === "loaded" ? (
            <EmptyState
              landscape="canyon"
              title="No permits found"
              message="Try the name of the park, or paste a link from Recreation.gov."
            >
              {state !== "" && <Button label="Search all states" onPress={() => setState("")} />}
            </EmptyState>
          ) : (
            <RequestPlaceholder request={request} />
          )}
        </ScrollContent>
      )}
    </>
  );
});

/** The search controls and their results. It fills the screen below the header. */
export function PermitSearch(props: PermitSearchProps): ReactNode {
  const [text, setText] = useState("");
  const searchedText = useDeferredValue(text);
  return (
    <>
      <View style={[styles.column, styles.field]}>
        <SearchField text={text} onChange={setText} />
      </View>
      <SearchResults {...props} text={searchedText} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
  },
  field: { paddingTop: spacing.md },
  filterRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: spacing.xs,
  },
  summary: { flexGrow: 1, width: "50%" },
});
