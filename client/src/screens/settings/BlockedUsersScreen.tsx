import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function BlockedUsersScreen(): ReactNode {
  return <Screen />;
}
