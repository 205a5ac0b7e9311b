import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TabHeader } from "@/components/layout/TabHeader";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { APP_VERSION } from "@/core/environment";
import { spacing } from "@/core/theme";
import { useProfile } from "@/hooks/useSession";
import { AlertsSection } from "./AlertsSection";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { PrivacySection } from "./PrivacySection";
import { SignOutDialog } from "./SignOutDialog";
import { UnitsSection } from "./UnitsSection";

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { id, displayName, avatarUrl, email, hasPassword } = useProfile();
  const [openDialog, setOpenDialog] = useState<"signOut" | "deleteAccount" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <Screen isTab>
      <TabHeader title="Settings" />
      <ScrollContent>
        <CardList>
          <ListRow
            title={displayName}
            subtitle={email}
            leading={<Avatar person={{ id, displayName, avatarUrl }} size={52} />}
            onPress={() => navigation.navigate("EditProfile")}
          />
          <ListRow
            title={hasPassword ? "Change password" : "Set a password"}
            subtitle={hasPassword ? undefined : "Sign in without waiting for a code"}
            onPress={() => navigation.navigate("Password")}
          />
        </CardList>
        <AlertsSection />
        <UnitsSection />
        <PrivacySection />
        <Section title="Account">
          <CardList>
            <ListRow title="Sign out" trailing={null} onPress={() => setOpenDialog("signOut")} />
            <ListRow
              title="Delete account"
              titleColor="error"
              trailing={null}
              onPress={() => setOpenDialog("deleteAccount")}
            />
          </CardList>
        </Section>
        <Text variant="caption" color="quiet" style={styles.version}>
          Trailmuster {APP_VERSION} · No ads. No subscriptions.
        </Text>
      </ScrollContent>
      {openDialog === "signOut" && <SignOutDialog onDismiss={closeDialog} />}
      {openDialog === "deleteAccount" && <DeleteAccountDialog onDismiss={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginVertical: spacing.sm, textAlign: "center" } });
