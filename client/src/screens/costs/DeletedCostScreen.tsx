import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";

export function DeletedCostScreen({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Costs" />
      <ScrollContent>
        <EmptyState
          title="This cost was deleted"
          message="The trip's Activity says who deleted it."
          landscape="canyon"
        >
          <Button
            label="Go to Costs"
            onPress={() =>
              navigation.dispatch(StackActions.popTo("Trip", { tripId, screen: "Costs" }))
            }
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
