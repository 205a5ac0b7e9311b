import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { TripTabParams } from "@/core/routes";
import type { GearFilter } from "./checklistRows";

/** Holds the checklist's filter, which a link to the tab can also set. */
export function useGearFilter(): [GearFilter, (filter: GearFilter) => void] {
  const navigation = useNavigation<NavigationProp<TripTabParams, "Gear">>();
  const requestedFilter = useRoute<RouteProp<TripTabParams, "Gear">>().params?.filter;
  const [filter, setFilter] = useState<GearFilter>("all");
  useEffect(() => {
    // A URL can hold any value.
    if (requestedFilter !== "mine" && requestedFilter !== "unclaimed") return;
    setFilter(requestedFilter);
    navigation.setParams({ filter: undefined });
  }, [navigation, requestedFilter]);
  return [filter, setFilter];
}
