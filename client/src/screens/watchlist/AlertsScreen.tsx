import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function AlertsScreen(): ReactNode {
  return <Screen />;
}
