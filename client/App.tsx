import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost } from "@/components/DialogLayer";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { SplashScreen } from "@/components/SplashScreen";
import { ToastHost } from "@/components/ToastHost";
import { QueryProvider } from "@/contexts/QueryProvider";
import { ServicesContext } from "@/contexts/ServicesContext";
import { SessionProvider } from "@/contexts/SessionProvider";
import { ThemeProvider } from "@/contexts/ThemeProvider";
import type { AppServices } from "@/core/services";
import { RootNavigator } from "@/navigation/RootNavigator";

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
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
      </SafeAreaProvider>
    </ServicesContext>
  );
}
