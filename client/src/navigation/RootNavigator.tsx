import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import { type ReactNode, useMemo } from "react";
import { Platform } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import type { RootStackParams } from "@/core/routes";
import { useSession } from "@/hooks/useSession";
import { useSignOutCleanup } from "@/hooks/useSignOutCleanup";
import { useTheme } from "@/hooks/useTheme";
import { SignInLinkScreen } from "@/screens/auth/SignInLinkScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { useSignInLink } from "@/screens/auth/useSignInLink";
import { AppFrame } from "./AppFrame";
import { deferScreen, usePrefetchDeferredScreens } from "./deferScreen";
import { HomeNavigator } from "./HomeNavigator";
import { buildLinking } from "./linking";
import { buildNavigationTheme } from "./navigationTheme";
import { renderScreenLayout } from "./screenLayout";

const Stack = createStackNavigator<RootStackParams>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without `flex`, a card on the web grows to its content and lists render every row.
  cardStyle: { flex: 1 },
  // The web detaches with `display: none`, where rows have no height and lists render them all too.
  detachPreviousScreen: Platform.OS !== "web",
};

const ProfileSetupScreen = deferScreen("ProfileSetupScreen");

const PUSHED_SCREENS = (
  [
    "Trip",
    "NewTrip",
    "EditTrip",
    "Activity",
    "TripNotifications",
    "TripSheet",
    "Safety",
    "Files",
    "File",
    "Invite",
    "InviteAccept",
    "GroupLink",
    "Crew",
    "Member",
    "EditMember",
    "AddGuest",
    "PlanItemEditor",
    "TaskEditor",
    "VehicleEditor",
    "GearImport",
    "GearWeights",
    "Cost",
    "ExpenseEditor",
    "PaymentEditor",
    "Balances",
    "Balance",
    "LinkPermit",
    "TripPermit",
    "LotteryEntries",
    "DatePoll",
    "Permit",
    "Alerts",
    "Outbox",
    "EditProfile",
    "Password",
    "BlockedUsers",
  ] as const
).map(name => ({ name, component: deferScreen(`${name}Screen`) }));

function SignedInStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
    >
      <Stack.Screen name="Home" component={HomeNavigator} />
      {PUSHED_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function AuthStack({ hasSession }: { hasSession: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasSession ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const session = useSession();
  const theme = useTheme();
  const { publicUrl } = useServices();
  const linking = useMemo(() => buildLinking(publicUrl), [publicUrl]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { link, closeLink } = useSignInLink();
  useSignOutCleanup();
  usePrefetchDeferredScreens();
  if (session.status === "loading") return null;
  if (link) return <SignInLinkScreen key={link.linkToken} link={link} onClose={closeLink} />;

  const isReady = session.status === "signedIn" && session.profile.displayName !== "";
  // Linking starts only with the signed-in stack, so a link survives sign-in and Profile Setup.
  return (
    <NavigationContainer
      key={isReady ? session.profile.id : "auth"}
      theme={navigationTheme}
      linking={isReady ? linking : undefined}
      documentTitle={{ enabled: false }}
    >
      {isReady ? <SignedInStack /> : <AuthStack hasSession={session.status === "signedIn"} />}
    </NavigationContainer>
  );
}
