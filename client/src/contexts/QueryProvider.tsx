import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";

// The API client owns retries, and request results decide whether the device is online.
const REQUEST_OPTIONS = { retry: false, networkMode: "always" } as const;

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [client] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
