import { StatusBar } from 'expo-status-bar';
import { type ReactNode, Suspense, use, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { logger } from '@/shared/utils/logger';

import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { startApp, type StartedApp } from './startApp';

export function App({ services }: { services: PlatformServices }): ReactNode {
  const [startup] = useState(() => startApp(services));
  return (
    <ErrorBoundary
      fallback={<CrashScreen onRestart={services.app.reload} />}
      onError={error => logger.error('The app failed to start or to render', error)}
    >
      <Suspense>
        <StartedRoot startup={startup} />
      </Suspense>
    </ErrorBoundary>
  );
}

function StartedRoot({ startup }: { startup: Promise<StartedApp> }): ReactNode {
  return <AppRoot {...use(startup)} />;
}

export function AppRoot({ context, translator }: StartedApp): ReactNode {
  return (
    <AppProviders context={context} translator={translator}>
      <StatusBar style="dark" />
      <RootNavigator />
    </AppProviders>
  );
}
