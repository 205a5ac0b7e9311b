import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function GearImportScreen(): ReactNode {
  return <Screen />;
}
