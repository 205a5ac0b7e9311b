import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function PermitScreen(): ReactNode {
  return <Screen />;
}
