import openIcon from "@iconify-icons/mdi/open-in-new";
import { getBookingUrl } from "@trailmuster/contract/permitId";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useBookingSite } from "@/hooks/useBookingSite";

export function RulesNote({ links }: { links: readonly TripPermit[] }): ReactNode {
  const openBookingSite = useBookingSite();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function openRules({ permitId }: TripPermit): void {
    closeDialog();
    openBookingSite(getBookingUrl(permitId));
  }

  function choosePermit(): void {
    const [first, second] = links;
    if (first && !second) openRules(first);
    else setIsDialogOpen(true);
  }

  return (
    <View style={styles.note}>
      <Text variant="caption" color="quiet" style={styles.text}>
        Some lotteries allow one application per group.
      </Text>
      <Button variant="text" compact label="Read the rules" onPress={choosePermit} />
      {isDialogOpen && (
        <Dialog title="Read the rules" dismissLabel="Close" onDismiss={closeDialog}>
          <CardList>
            {links.map(link => (
              <ListRow
                key={link.permitId}
                title={link.permitName}
                trailing={
                  <Decoration>
                    <Icon icon={openIcon} size={20} />
                  </Decoration>
                }
                onPress={() => openRules(link)}
              />
            ))}
          </CardList>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginRight: -spacing.md },
  text: { flexGrow: 1, flexBasis: 160 },
});
