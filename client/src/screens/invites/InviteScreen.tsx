import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function InviteScreen(): ReactNode {
  return <Screen />;
}
