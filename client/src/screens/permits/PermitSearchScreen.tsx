import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { PermitRow } from "@/components/permits/PermitRow";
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
            hideAge
            onPress={() => navigation.navigate("Permit", { permitId: permit.id })}
          />
        )}
      />
    </Screen>
  );
}
