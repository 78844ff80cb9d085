import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTranslator } from '@/shared/locales/i18n';
import type { Language } from '@/shared/locales/resources';

type Label = string | RegExp;

/** One device in the browser preview. Flows name controls through `t`, so they run in either language. */
export class AppPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language
  ) {
    this.t = createTranslator(language).t;
  }

  async loadApp(): Promise<void> {
    await this.page.goto(`${process.env.TEST_PREVIEW_URL}/?server=${process.env.TEST_SERVER_URL}`);
  }

  /** The last visible match is the topmost one when a sheet or dialog is open. */
  getByLabel(label: Label): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.getExposedElements()).last();
  }

  getByText(text: Label): Locator {
    return this.page.getByText(text, { exact: true }).and(this.getExposedElements()).last();
  }

  pressControl(label: Label): Promise<void> {
    return this.getByLabel(label).click();
  }

  fillField(label: Label, text: string): Promise<void> {
    return this.getByLabel(label).fill(text);
  }

  async pressKeys(text: string): Promise<void> {
    for (const key of text) await this.pressControl(key === '.' ? this.t('common.keypad.decimalPoint') : key);
  }

  /** Cuts off only the server, with no network event: the preview's own files still load. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    const pattern = `${process.env.TEST_SERVER_URL}/**`;
    await (isReachable ? this.page.unroute(pattern) : this.page.route(pattern, route => route.abort()));
  }

  /** Inactive tabs stay in the document, behind aria-hidden. */
  private getExposedElements(): Locator {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }
}
