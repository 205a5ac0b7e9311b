import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function WatchlistScreen(): ReactNode {
  return <Screen />;
}
