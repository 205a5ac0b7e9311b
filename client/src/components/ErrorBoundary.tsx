import { reloadAppAsync } from "expo";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { ErrorBoundary as RenderErrorBoundary } from "react-error-boundary";
import { useServices } from "@/contexts/ServicesContext";
import { reportCrash } from "@/services/crashReports";
import { clearInitialURL } from "@/services/initialUrl";
import { subscribeToUncaughtErrors } from "@/services/uncaughtErrors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

function restartOnTrips(): void {
  clearInitialURL();
  reloadAppAsync();
}

// Both actions reload, because a re-render would keep the state that caused the error.
function CrashScreen(): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          landscape="canyon"
          title="Something went wrong"
          message="Your trips and unsent changes are still saved on this device."
        >
          <Button label="Try again" onPress={reloadAppAsync} />
          <Button variant="text" label="Go to Trips" onPress={restartOnTrips} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Replaces `children` after a render error. Mount it once: it also reports uncaught errors. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  useEffect(() => subscribeToUncaughtErrors(error => reportCrash(apiUrl, error)), [apiUrl]);
  return (
    <RenderErrorBoundary fallback={<CrashScreen />} onError={error => reportCrash(apiUrl, error)}>
      {children}
    </RenderErrorBoundary>
  );
}
