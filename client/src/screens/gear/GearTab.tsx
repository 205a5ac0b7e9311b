import type { ReactNode } from "react";
import { SkeletonList } from "@/components/Skeleton";

export function GearTab(_props: { tripId: string }): ReactNode {
  return <SkeletonList />;
}
