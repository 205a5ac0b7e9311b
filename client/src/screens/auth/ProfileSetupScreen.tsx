import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function ProfileSetupScreen(): ReactNode {
  return <Screen />;
}
