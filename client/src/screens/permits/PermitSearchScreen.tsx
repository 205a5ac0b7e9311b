import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { PermitRow } from "@/components/PermitRow";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { PermitSearch } from "./search/PermitSearch";

export function PermitSearchScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <TabHeader title="Permits" />
      <PermitSearch
        renderRow={permit => (
          <PermitRow
            permit={permit}
            onPress={() => navigation.navigate("Permit", { permitId: permit.id })}
          />
        )}
      />
    </Screen>
  );
}
