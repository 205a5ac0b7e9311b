import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DoubleTapGuard } from "@/components/controls/DoubleTapGuard";
import { DialogHost } from "@/components/dialogs/DialogLayer";
import { ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { ToastHost } from "@/components/feedback/ToastHost";
import { SplashScreen } from "@/components/layout/SplashScreen";
import { QueryProvider } from "@/contexts/QueryProvider";
import { ServicesContext } from "@/contexts/ServicesContext";
import { SessionProvider } from "@/contexts/SessionProvider";
import { ThemeProvider } from "@/contexts/ThemeProvider";
import type { AppServices } from "@/core/services";
import { RootNavigator } from "@/navigation/RootNavigator";

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DoubleTapGuard>
          <QueryProvider>
            <SessionProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <DialogHost>
                    <RootNavigator />
                  </DialogHost>
                </ErrorBoundary>
                <ToastHost />
                <SplashScreen />
              </ThemeProvider>
            </SessionProvider>
          </QueryProvider>
        </DoubleTapGuard>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
