import { useNavigation } from "@react-navigation/native";
import type { WatchItem } from "@trailmuster/contract/watch";
import type { ReactNode } from "react";
import { CardList } from "@/components/Card";
import { PendingMark } from "@/components/PendingMark";
import { PermitRow } from "@/components/PermitRow";
import { Section } from "@/components/Section";
import { Switch } from "@/components/Switch";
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
