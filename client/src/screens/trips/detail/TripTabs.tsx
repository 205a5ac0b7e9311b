import type { Trip } from "@trailmuster/contract/trips";
import { memo, type ReactNode } from "react";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import type { TripTabParams } from "@/core/routes";
import { ActivityBanner } from "@/screens/activity/ActivityBanner";
import { CostsTab } from "@/screens/costs/CostsTab";
import { GearTab } from "@/screens/gear/GearTab";
import { OverviewTab } from "@/screens/overview/OverviewTab";
import { PlanTab } from "@/screens/plan/PlanTab";
import { PreloadedTab } from "./PreloadedTab";
import { TripChat } from "./TripChat";
import { TripTabBar } from "./TripTabBar";
import { createTabNavigator } from "./tabNavigator";

const Tabs = createTabNavigator<TripTabParams>();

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
      screenLayout={({ route, children }) => (
        <PreloadedTab name={route.name}>{children}</PreloadedTab>
      )}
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
