import { useState } from "react";

/** The state of a long text or list that starts collapsed, and the props of its button. */
export function useExpansion(): {
  isExpanded: boolean;
  toggleAction: { label: string; onPress(): void };
} {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? "Show less" : "Show all";
  return { isExpanded, toggleAction: { label, onPress: () => setIsExpanded(!isExpanded) } };
}
