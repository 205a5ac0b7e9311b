import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function NewTripScreen(): ReactNode {
  return <Screen />;
}
