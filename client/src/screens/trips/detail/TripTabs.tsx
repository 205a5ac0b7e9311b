import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { Trip } from "@trailmuster/contract/trips";
import { memo, type ReactNode } from "react";
import { Platform } from "react-native";
import { FocusBoundary } from "@/components/dialogs/FocusBoundary";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import type { TripTabParams } from "@/core/routes";
import { ActivityBanner } from "@/screens/activity/ActivityBanner";
import { CostsTab } from "@/screens/costs/CostsTab";
import { GearTab } from "@/screens/gear/GearTab";
import { OverviewTab } from "@/screens/overview/OverviewTab";
import { PlanTab } from "@/screens/plan/PlanTab";
import { TripChat } from "./TripChat";
import { TripTabBar } from "./TripTabBar";

const Tabs = createMaterialTopTabNavigator<TripTabParams>();

// On the web a horizontal drag selects text, and the outgoing tab is hidden before it could slide.
const HAS_PAGING = Platform.OS !== "web";
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: HAS_PAGING, animationEnabled: HAS_PAGING };
// A browser scrolls an `overflow: hidden` box to reveal a focused element, which offsets the tabs.
const NAVIGATOR_STYLE = Platform.select<object>({ web: { overflow: "clip" } });
// The gallery and the map handle horizontal drags.
const OVERVIEW_OPTIONS = { swipeEnabled: false };

interface TripTabsProps {
  tripId: string;
  hasChatTab: boolean;
  onExit(trip: Trip): void;
}

/** Memoized, so that a change to the trip re-renders only the tab that shows it. */
export const TripTabs = memo(function TripTabs({
  tripId,
  hasChatTab,
  onExit,
}: TripTabsProps): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      style={NAVIGATOR_STYLE}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <FocusBoundary>{children}</FocusBoundary>}
      tabBar={props => (
        <>
          <TripTabBar {...props} tripId={tripId} />
          <SyncBanner tripId={tripId} />
          <ActivityBanner tripId={tripId} />
        </>
      )}
    >
      <Tabs.Screen name="Overview" options={OVERVIEW_OPTIONS}>
        {() => <OverviewTab tripId={tripId} onExit={onExit} />}
      </Tabs.Screen>
      <Tabs.Screen name="Plan">
        {({ route, navigation }) => (
          <PlanTab
            tripId={tripId}
            section={route.params?.section}
            onChangeSection={section => navigation.setParams({ section })}
          />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Gear">{() => <GearTab tripId={tripId} />}</Tabs.Screen>
      <Tabs.Screen name="Costs">{() => <CostsTab tripId={tripId} />}</Tabs.Screen>
      {hasChatTab && <Tabs.Screen name="Chat">{() => <TripChat tripId={tripId} />}</Tabs.Screen>}
    </Tabs.Navigator>
  );
});
