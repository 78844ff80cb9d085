import { StatusBar } from 'expo-status-bar';
import { type ReactNode, Suspense, use, useState } from 'react';

import type { PlatformServices } from '@/shared/platform/PlatformServices';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { startApp, type StartedApp } from './startApp';

export function App({ services }: { services: PlatformServices }): ReactNode {
  const [startup] = useState(() => startApp(services));
  return (
    <Suspense>
      <StartedRoot startup={startup} />
    </Suspense>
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
