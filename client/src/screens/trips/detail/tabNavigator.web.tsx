// In a browser a horizontal drag selects text, so the tabs are stacked and need no pager.
import {
  createNavigatorFactory,
  type NavigationHelpers,
  type ParamListBase,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { type ReactNode, startTransition, useCallback, useOptimistic } from "react";
import { StyleSheet, View } from "react-native";
import { FocusBoundary } from "@/components/dialogs/FocusBoundary";
import { systemClock } from "@/services/device/clock";
import type { TabBarProps } from "./TripTabBar";

interface TabNavigatorProps {
  tabBar(props: TabBarProps): ReactNode;
  children: ReactNode;
}

interface TabViewProps extends Pick<TabNavigatorProps, "tabBar">, Pick<TabBarProps, "state"> {
  scenes: ReactNode[];
  navigation: NavigationHelpers<ParamListBase>;
}

function TabView({ state, scenes, tabBar, navigation }: TabViewProps): ReactNode {
  const [shownIndex, setShownIndex] = useOptimistic(state.index);

  // Like the pager, this shows the tab first, because navigating renders every navigator again.
  const jumpTo = useCallback(
    (routeKey: string) => {
      const { routes } = navigation.getState();
      const route = routes.find(({ key }) => key === routeKey);
      if (!route) return;
      startTransition(async () => {
        setShownIndex(routes.indexOf(route));
        await systemClock.waitForNextTask();
        navigation.navigate(route.name, route.params);
      });
    },
    [navigation, setShownIndex],
  );

  return (
    <>
      {tabBar({ state: { ...state, index: shownIndex }, jumpTo })}
      <View style={styles.scenes}>
        {state.routes.map(({ key }, index) => (
          <FocusBoundary key={key} isVisible={index === shownIndex}>
            {scenes[index]}
          </FocusBoundary>
        ))}
      </View>
    </>
  );
}

function TabNavigator({ tabBar, ...options }: TabNavigatorProps): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options,
  );

  return (
    <NavigationContent>
      <TabView
        state={state}
        scenes={state.routes.map(({ key }) => descriptors[key]?.render())}
        tabBar={tabBar}
        navigation={navigation}
      />
    </NavigationContent>
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({ scenes: { flex: 1 } });
