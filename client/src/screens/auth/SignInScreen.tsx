import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function SignInScreen(): ReactNode {
  return <Screen />;
}
