import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function EditProfileScreen(): ReactNode {
  return <Screen />;
}
