import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function InviteAcceptScreen(): ReactNode {
  return <Screen />;
}
