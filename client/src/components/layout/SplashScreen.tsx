import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useSession } from "@/hooks/useSession";

// By default it hides at the first native view, while the session is still loading.
preventAutoHideAsync();

/** Shows the native splash screen until the session has loaded. */
export function SplashScreen(): null {
  const isLoading = useSession().status === "loading";
  useEffect(() => {
    if (!isLoading) hide();
  }, [isLoading]);
  return null;
}
