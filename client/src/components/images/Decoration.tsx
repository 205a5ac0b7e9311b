import type { PropsWithChildren, ReactNode } from "react";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";

/** An icon or avatar that only repeats the text beside it. Large text sizes omit it, for its width. */
export function Decoration({ children }: PropsWithChildren): ReactNode {
  return useIsTextLarge() ? null : children;
}
