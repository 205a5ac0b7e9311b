import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function TripSheetScreen(): ReactNode {
  return <Screen />;
}
