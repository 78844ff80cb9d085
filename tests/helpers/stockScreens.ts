import type { ServiceContext } from '@/shared/context/ServiceContext';

import { pressControl, renderApp } from './screens';

/** Mounts the app, opens the Stock tab, whose label includes its badge, and presses `labels` in turn. */
export async function openStockTab(context: ServiceContext, ...labels: (string | RegExp)[]): Promise<void> {
  await renderApp(context);
  for (const label of [/^Stock($|, )/, ...labels]) await pressControl(label);
}
