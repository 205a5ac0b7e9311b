import offlineIcon from "@iconify-icons/mdi/cloud-off-outline";
import { MAX_SEARCH_RESULTS } from "@trailmuster/contract/permitSearch";
import type { Permit } from "@trailmuster/contract/permits";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Banner } from "@/components/feedback/Banner";
import { CardSegment } from "@/components/layout/Card";
import { VirtualList, type VirtualListHandle } from "@/components/lists/VirtualList";
import { Text } from "@/components/text/Text";
import { centeredColumn, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { RequestBanner } from "../RequestStatus";
import type { PermitRequest } from "../usePermitRequest";

const getRowKey = (permit: Permit): string => permit.id;

interface ResultListProps {
  permits: Permit[];
  request: PermitRequest;
  /** The list scrolls to the top when this changes. */
  searchKey: string;
  renderRow(permit: Permit): ReactNode;
}

export function ResultList({ permits, searchKey, renderRow, request }: ResultListProps): ReactNode {
  const listRef = useRef<VirtualListHandle>(null);
  const refreshControl = useRefreshControl(request.refetch);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return (
    <VirtualList
      ref={listRef}
      rows={permits}
      getRowKey={getRowKey}
      renderRow={(permit, index) => (
        <View style={styles.column}>
          <CardSegment isFirst={index === 0} isLast={index === permits.length - 1}>
            {renderRow(permit)}
          </CardSegment>
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          <RequestBanner request={request} />
          {request.state === "offline" && (
            <Banner icon={offlineIcon} message="You're offline. Searching saved permits." />
          )}
        </View>
      }
      ListFooterComponent={
        <Text variant="caption" color="quiet" style={styles.footer}>
          {permits.length >= MAX_SEARCH_RESULTS && "Search or choose a state to find more.\n"}
          Data source: Recreation.gov
        </Text>
      }
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  column: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
  },
  footer: { padding: spacing.lg, textAlign: "center" },
});
