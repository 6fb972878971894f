import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";

// The cache holds only the account and its household, so nothing needs a garbage-collection timer.
// Requests are not retried automatically, because each screen offers its own Try again button.
const DEFAULT_OPTIONS = {
  queries: { retry: false, networkMode: "always", gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: Infinity },
};

export function QueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
