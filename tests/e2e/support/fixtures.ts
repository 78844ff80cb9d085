import { type BrowserContext, expect, test as base } from '@playwright/test';

import { AppPage } from './AppPage';

interface Fixtures {
  /** Opens a new install, with storage of its own. */
  openApp: () => Promise<AppPage>;
  app: AppPage;
}

export const test = base.extend<Fixtures>({
  async openApp({ browser, locale }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = new AppPage(await context.newPage(), locale?.startsWith('ar') ? 'ar' : 'en');
      app.page.on('pageerror', error => uncaughtErrors.push(error));
      await app.loadApp();
      return app;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
  app: async ({ openApp }, provide) => provide(await openApp()),
});
