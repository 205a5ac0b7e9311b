import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/ErrorBoundary";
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
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </SessionProvider>
        </QueryProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
