import guestIcon from "@iconify-icons/mdi/account-multiple-plus-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";

export function AddGuestRow({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={guestIcon} />}
      title="Add a guest"
      subtitle="A child, or anyone who won't use the app"
      onPress={() => navigation.navigate("AddGuest", { tripId })}
    />
  );
}
