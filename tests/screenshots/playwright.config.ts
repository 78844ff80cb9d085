import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { ar: 'ar-SA', en: 'en-US' };
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 770 },
};

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.tour.ts',
  timeout: 600_000,
  // The tours share the demo logins, and a new sign-in code replaces the previous one.
  workers: 1,
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(VIEWPORTS).map(([size, viewport]) => ({
      name: `${language}-${size}`,
      use: { locale, viewport, deviceScaleFactor: 1 },
    }))
  ),
});
