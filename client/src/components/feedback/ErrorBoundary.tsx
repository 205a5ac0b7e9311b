import { reloadAppAsync } from "expo";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { ErrorBoundary as RenderErrorBoundary } from "react-error-boundary";
import { useServices } from "@/contexts/ServicesContext";
import { reportCrash } from "@/services/api/crashReports";
import { clearInitialURL } from "@/services/device/initialUrl";
import { subscribeToUncaughtErrors } from "@/services/device/uncaughtErrors";
import { Button } from "../controls/Button";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { EmptyState } from "./EmptyState";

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
          <Button label="Reload" onPress={reloadAppAsync} />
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
