import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function EditTripScreen(): ReactNode {
  return <Screen />;
}
