import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { IMPORT_SOURCES } from "./importing/importSources";

export function GearEmptyState({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent refreshControl={useRefreshControl()}>
      <EmptyState
        title="No gear yet"
        message="List what the crew needs, then everyone claims what they'll bring."
      >
        {IMPORT_SOURCES.map(({ value: source, actionLabel }, index) => (
          <Button
            key={source}
            label={actionLabel}
            variant={index === 0 ? "primary" : "outlined"}
            onPress={() => navigation.navigate("GearImport", { tripId, source })}
          />
        ))}
      </EmptyState>
    </ScrollContent>
  );
}
