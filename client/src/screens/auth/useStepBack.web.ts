import { useEffect, useEffectEvent } from "react";

function isOnStepEntry(): boolean {
  return window.history.state?.isSignInStep === true;
}

/** While `isEnabled`, the step has a history entry of its own, and leaving it calls `onBack`. */
export function useStepBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      if (isOnStepEntry()) window.history.back();
      return;
    }
    if (!isOnStepEntry()) window.history.pushState({ isSignInStep: true }, "");
    const handlePopState = (): void => handleBack();
    window.addEventListener("popstate", handlePopState);
    return () => window.removeEventListener("popstate", handlePopState);
  }, [isEnabled]);
}
