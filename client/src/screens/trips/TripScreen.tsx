import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function TripScreen(): ReactNode {
  return <Screen />;
}
