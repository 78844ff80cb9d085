import type { Schemas } from '@/shared/api/types';

import { DEMO_CONTACTS, joinStore } from '../e2e/flows/account';
import { openReports } from '../e2e/flows/reports';
import type { AppPage } from '../e2e/support/AppPage';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function captureReport(app: AppPage, name: string): Promise<void> {
  await app.getByLabel(app.t('common.loading')).waitFor({ state: 'hidden' });
  await captureScreen(app, `reports-${name}`);
}

async function captureSheet(app: AppPage, name: string): Promise<void> {
  await captureReport(app, name);
  await app.getByLabel(app.t('common.close')).click({ position: { x: 5, y: 5 } });
}

/** Every demo device has just synced when the tour runs. */
async function injectStaleDevice({ page }: AppPage): Promise<void> {
  await page.route(`${process.env.TEST_SERVER_URL}/reports?*`, async route => {
    const response = await route.fetch();
    const report = (await response.json()) as Schemas['OverviewReport'];
    const device = { id: '1', label: 'Till 2', branch_name: 'فرع النرجس', last_synced_at: report.generated_at };
    await route.fulfill({ response, json: { ...report, stale_devices: [device] } });
  });
}

test('reports', async ({ app }) => {
  const { t } = app;
  await joinStore(app, DEMO_CONTACTS.owner);
  await openReports(app);
  await captureReport(app, 'today');
  await app.pressControl(`${t('reports.fields.branch')}: ${t('reports.allBranches')}`);
  await captureSheet(app, 'branch-filter');
  await app.pressControl(t('reports.periods.custom'));
  await captureSheet(app, 'dates');
  await app.pressControl(t('reports.periods.week'));
  await captureReport(app, 'week');
  await app.getByLabel(t('reports.vat.link')).scrollIntoViewIfNeeded();
  await captureReport(app, 'links');

  for (const name of ['profit', 'waste', 'shifts', 'branches', 'vat'] as const) {
    await app.pressControl(t(`reports.${name}.link`));
    await captureReport(app, name);
    if (name === 'profit' || name === 'shifts') {
      await app.page
        .getByRole('button', { name: /\d\.\d\d/ })
        .first()
        .click();
      await captureSheet(app, `${name}-details`);
    }
    await app.pressControl(t('common.back'));
  }
  await app.pressControl(/negative stock|بالسالب/);
  await captureReport(app, 'negative-stock');
  await injectStaleDevice(app);
  await app.pressControl(t('common.back'));
  await app.pressControl(t('reports.staleDevices.summary', { count: 1 }));
  await captureSheet(app, 'stale-devices');

  await app.setServerReachable(false);
  await app.getByText(t('reports.offline.deviceSales')).waitFor();
  await captureReport(app, 'offline');
});
