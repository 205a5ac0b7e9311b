import type { Reaction } from "@trailmuster/contract/messages";
import type { ReactNode } from "react";
import { Icon } from "@/components/images/Icon";
import { useTheme } from "@/hooks/useTheme";
import { REACTION_STYLES } from "./reactions";

export function ReactionIcon({ reaction, size }: { reaction: Reaction; size: number }): ReactNode {
  const { icon, color } = REACTION_STYLES[reaction];
  return <Icon icon={icon} size={size} color={useTheme().colors[color]} />;
}
