import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function PermitSearchScreen(): ReactNode {
  return <Screen />;
}
