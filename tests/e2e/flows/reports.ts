import type { AppPage } from '../support/AppPage';

export async function openReports(app: AppPage): Promise<void> {
  await app.pressControl(app.t('common.tabs.reports'));
  await app.getByText(app.t('reports.moreReports')).waitFor();
}
