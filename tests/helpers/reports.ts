import type { ServiceContext } from '@/shared/context/ServiceContext';

import { pressControl, renderApp } from './screens';

export async function openReportsTab(context: ServiceContext): Promise<void> {
  await renderApp(context);
  await pressControl('Reports');
}
