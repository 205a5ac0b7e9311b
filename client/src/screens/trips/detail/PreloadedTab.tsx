import { useIsFocused } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from "react";

// The most used first. The interval lets the trip's screen slide in, and taps run in between.
const PRELOAD_ORDER = ["Gear", "Chat", "Plan", "Costs", "Overview"];
const PRELOAD_INTERVAL_MS = 200;

/** Mounts a tab in the background soon after the trip opens, or at once if the user selects it. */
export function PreloadedTab({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const delayMs = (PRELOAD_ORDER.indexOf(name) + 1) * PRELOAD_INTERVAL_MS;
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timer);
  }, [name]);

  return isMounted && children;
}
