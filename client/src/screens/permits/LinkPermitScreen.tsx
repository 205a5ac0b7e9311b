import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function LinkPermitScreen(): ReactNode {
  return <Screen />;
}
