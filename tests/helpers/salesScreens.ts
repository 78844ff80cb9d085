import type { ServiceContext } from '@/shared/context/ServiceContext';

import { pressControl, renderApp } from './screens';

export async function showSalesHistory(context: ServiceContext): Promise<void> {
  await renderApp(context);
  await pressControl('More');
  await pressControl('Sales history');
}

export async function showFirstReceipt(context: ServiceContext): Promise<void> {
  await showSalesHistory(context);
  await pressControl(/^\w+-000001, /);
}
