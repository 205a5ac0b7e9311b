import { useNavigation } from "@react-navigation/native";
import type { WatchItem } from "@trailmuster/contract/watch";
import type { ReactNode } from "react";
import { Switch } from "@/components/controls/Switch";
import { PendingMark } from "@/components/feedback/PendingMark";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { PermitRow } from "@/components/permits/PermitRow";
import { useSync } from "@/hooks/useSync";

interface WatchSectionProps {
  title: string;
  items: (WatchItem & { isPending: boolean })[];
}

export function WatchSection({ title, items }: WatchSectionProps): ReactNode {
  const navigation = useNavigation();
  const { submit } = useSync();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {items.map(({ permitId, permit, notify, isPending }) => (
          <PermitRow
            key={permitId}
            permit={permit}
            onPress={() => navigation.navigate("Permit", { permitId })}
            control={
              <Switch
                label={`Alerts for ${permit.name}`}
                checked={notify}
                onChange={checked => submit({ type: "watch.edit", permitId, notify: checked })}
              />
            }
          >
            {isPending && <PendingMark />}
          </PermitRow>
        ))}
      </CardList>
    </Section>
  );
}
