import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import type { HomeTabParams } from "@/core/routes";
import { useIsWide } from "@/hooks/useIsWide";
import { HomeTabBar } from "./HomeTabBar";
import { HOME_TABS } from "./homeTabs";
import { renderScreenLayout } from "./screenLayout";

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeNavigator(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={props => (isWide ? null : <HomeTabBar {...props} />)}
    >
      {HOME_TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
