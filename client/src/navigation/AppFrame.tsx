import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAlertNotifications } from "@/hooks/useAlertNotifications";
import { useIsWide } from "@/hooks/useIsWide";
import { useSyncToasts } from "@/hooks/useSyncToasts";
import { SideRail } from "./SideRail";

/** Surrounds the signed-in stack: the side rail, and the listeners that outlive any one screen. */
export function AppFrame({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  useAlertNotifications();
  useSyncToasts();
  const [homeRoute = {}] = state.routes;
  return (
    <View style={styles.frame}>
      {isWide && (
        <SideRail
          selectedTab={getFocusedRouteNameFromRoute(homeRoute) ?? "Trips"}
          onSelect={screen => navigation.dispatch(StackActions.popTo("Home", { screen }))}
        />
      )}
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
