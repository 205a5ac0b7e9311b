import openInNewIcon from "@iconify-icons/mdi/open-in-new";
import { useNavigation } from "@react-navigation/native";
import type { Permit } from "@trailmuster/contract/permits";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/images/Icon";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { PermitRow } from "@/components/permits/PermitRow";
import { useBookingSite } from "@/hooks/useBookingSite";

interface PermitCardProps {
  link: TripPermit;
  /** Undefined until the device has fetched the permit. */
  permit: Permit | undefined;
}

export function PermitCard({ link, permit }: PermitCardProps): ReactNode {
  const navigation = useNavigation();
  const openBookingSite = useBookingSite();
  const openPermit = (): void => navigation.navigate("Permit", { permitId: link.permitId });
  return (
    <CardList>
      {permit ? (
        <PermitRow permit={permit} onPress={openPermit} />
      ) : (
        <View style={styles.placeholder}>
          <ListRow title={link.permitName} onPress={openPermit} />
        </View>
      )}
      <ListRow
        title="Lottery rules"
        subtitle="Some lotteries allow only one application per group. Check before anyone applies."
        trailing={permit && <Icon icon={openInNewIcon} size={20} />}
        onPress={permit ? () => openBookingSite(permit.bookingUrl) : openPermit}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  // The usual height of PermitRow, so that the buttons below do not move when the permit loads.
  placeholder: { minHeight: 92, justifyContent: "center" },
});
