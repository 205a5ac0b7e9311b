import { MINUTE_MS } from "@trailmuster/contract/durations";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Returns epoch milliseconds, updated on each minute boundary and on foreground. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (nowMs % MINUTE_MS));
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nowMs]);
  return nowMs;
}
