import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import type { AppRuntime } from "@/lib/features/shell/FeatureTasks";
import { ServicesContext } from "@/lib/features/shell/useServices";

import { AppContent } from "./AppContent";

type Props = { runtime: AppRuntime; children?: ReactNode };

function createQueryClient(): QueryClient {
  // Each port reports "offline" itself, and nothing is kept once its screen has closed.
  const defaults = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}

export function AppRoot({ runtime, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={queryClient}>
                <AppContent runtime={runtime}>{children}</AppContent>
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
