import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function OutboxScreen(): ReactNode {
  return <Screen />;
}
