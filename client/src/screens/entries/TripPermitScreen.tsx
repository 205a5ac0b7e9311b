import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function TripPermitScreen(): ReactNode {
  return <Screen />;
}
