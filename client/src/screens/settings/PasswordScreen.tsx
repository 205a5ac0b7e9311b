import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function PasswordScreen(): ReactNode {
  return <Screen />;
}
