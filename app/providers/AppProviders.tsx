import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/shared/components/ConfirmProvider';
import { ToastProvider } from '@/shared/components/ToastProvider';
import { ServicesProvider } from '@/shared/context/useServices';
import { paperTheme } from '@/shared/theme/paperTheme';
import { colors } from '@/shared/theme/tokens';

import type { StartedApp } from '../startApp';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.error,
  },
};

function createQueryClient(): QueryClient {
  // Nothing is cached after its screen closes, so the next member on a shared device cannot see it.
  const options = { retry: false, gcTime: 0, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ context, translator, children }: StartedApp & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={context}>
          <I18nextProvider i18n={translator}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer theme={navigationTheme}>
                <PaperProvider theme={paperTheme}>
                  <ToastProvider>
                    <ConfirmProvider>
                      {/* Sheets and dialogs render here, where they can reach the providers above. */}
                      <Portal.Host>{children}</Portal.Host>
                    </ConfirmProvider>
                  </ToastProvider>
                </PaperProvider>
              </NavigationContainer>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
