import bellIcon from "@iconify-icons/mdi/bell-outline";
import cogIcon from "@iconify-icons/mdi/cog-outline";
import magnifyIcon from "@iconify-icons/mdi/magnify";
import tentIcon from "@iconify-icons/mdi/tent";
import { TripsScreen } from "@/screens/trips/TripsScreen";
import { deferScreen } from "./deferScreen";

export const HOME_TABS = [
  { name: "Trips", icon: tentIcon, component: TripsScreen },
  { name: "Permits", icon: magnifyIcon, component: deferScreen("PermitSearchScreen") },
  { name: "Watchlist", icon: bellIcon, component: deferScreen("WatchlistScreen") },
  { name: "Settings", icon: cogIcon, component: deferScreen("SettingsScreen") },
] as const;
