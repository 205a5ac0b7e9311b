import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function TripsScreen(): ReactNode {
  return <Screen />;
}
