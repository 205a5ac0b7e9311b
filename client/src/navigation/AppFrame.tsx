import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import { memo, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAlertNotifications } from "@/hooks/useAlertNotifications";
import { useIsWide } from "@/hooks/useIsWide";
import { useSyncToasts } from "@/hooks/useSyncToasts";
import { useUploadWarning } from "@/hooks/useUploadWarning";
import { TermsDialog } from "@/screens/auth/TermsDialog";
import { SideRail } from "./SideRail";

const AppListeners = memo(function AppListeners(): null {
  useAlertNotifications();
  useSyncToasts();
  useUploadWarning();
  return null;
});

/** Surrounds the signed-in stack: the side rail, and the listeners that outlive any one screen. */
export function AppFrame({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  // The navigator's effects run after these, and until then it drops navigation, such as that of
  // the notification tap that launched the app.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  useEffect(() => setIsNavigatorMounted(true), []);
  const [homeRoute = {}] = state.routes;
  const selectedTab = getFocusedRouteNameFromRoute(homeRoute) ?? "Trips";
  const selectTab = (screen: string): void =>
    navigation.dispatch(StackActions.popTo("Home", { screen }));
  // Someone who declines the terms can still download their data, sign out or delete their account.
  const isSettingsOpen = state.index === 0 && selectedTab === "Settings";
  return (
    <View style={styles.frame}>
      {isNavigatorMounted && <AppListeners />}
      {isNavigatorMounted && !isSettingsOpen && (
        <TermsDialog onDecline={() => selectTab("Settings")} />
      )}
      {isWide && <SideRail selectedTab={selectedTab} onSelect={selectTab} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
});
