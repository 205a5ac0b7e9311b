import { useQuery } from "@tanstack/react-query";
import {
  type Activity,
  type ActivityAction,
  getActionDefinition,
} from "@trailmuster/contract/activity";
import type { Cost } from "@trailmuster/contract/costs";
import { toSubject } from "@trailmuster/contract/costText";
import { formatTimestamp } from "@trailmuster/contract/dates";
import { isSameSplit, listPartChanges } from "@trailmuster/contract/expenseParts";
import { formatMoney } from "@trailmuster/contract/money";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useNow } from "@/hooks/useNow";
import { fetchCostHistory } from "@/services/api/costs";
import type { CostScope } from "./costScope";

function filterEdits(activity: readonly Activity[], costId: string): Activity[] {
  return activity.filter(
    ({ action }) =>
      (action?.type === "expense.edited" || action?.type === "payment.edited") &&
      action.costId === costId,
  );
}

/** Returns a line for each part that a change of the split moved. */
function listPartLines({ getName }: CostScope, action: ActivityAction): string[] {
  if (action.type !== "expense.edited") return [];
  const { costId, currency, before, after } = action;
  if (isSameSplit(before.split, after.split)) return [];
  const formatPart = (amount: number | undefined): string =>
    amount === undefined ? "no part" : formatMoney(amount, currency);
  return listPartChanges(costId, before, after).map(
    change =>
      `${toSubject(getName(change.memberId))}: from ${formatPart(change.before)} to ${formatPart(change.after)}`,
  );
}

interface CostHistoryProps {
  scope: CostScope;
  cost: Cost;
  /** The trip's saved activity. Edits that precede it are fetched. */
  activity: readonly Activity[];
}

export function CostHistory({ scope, cost, activity }: CostHistoryProps): ReactNode {
  const { getName } = scope;
  const api = useApi();
  const nowMs = useNow();
  const savedEdits = filterEdits(activity, cost.id);
  const request = useQuery({
    queryKey: ["costHistory", cost.tripId, cost.id, cost.editCount],
    queryFn: () => fetchCostHistory(api, cost.tripId, cost.id),
    enabled: savedEdits.length < cost.editCount,
  });
  const edits = request.data ? filterEdits(request.data, cost.id) : savedEdits;
  const missingCount = cost.editCount - edits.length;

  function renderEdit({ id, actorId, action, createdAt }: Activity): ReactNode {
    if (!action) return null;
    const textContext = { actorName: toSubject(getName(actorId)), getName, nowMs };
    return (
      <ListRow
        key={id}
        title={getActionDefinition(action).describe(action, textContext)}
        subtitle={formatTimestamp(Date.parse(createdAt), nowMs)}
      >
        {listPartLines(scope, action).map(line => (
          <Text key={line} variant="small" color="quiet">
            {line}
          </Text>
        ))}
      </ListRow>
    );
  }

  return (
    <Section title="History">
      <CardList>
        {[...edits].reverse().map(renderEdit)}
        {missingCount > 0 && (
          <ListRow
            title={formatCount(missingCount, "earlier change")}
            subtitle={request.error ? getErrorMessage(request.error) : "Loading…"}
            isControlWide
            control={
              request.error && (
                <Button variant="outlined" compact label="Retry" onPress={request.refetch} />
              )
            }
          />
        )}
        <ListRow
          title={`${toSubject(getName(cost.createdBy))} added this`}
          subtitle={formatTimestamp(Date.parse(cost.createdAt), nowMs)}
        />
      </CardList>
    </Section>
  );
}
