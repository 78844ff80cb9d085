import path from 'node:path';

import { test } from '@playwright/test';

import { requireValue } from '@/shared/utils/errors';

import type { AppPage } from '../e2e/support/AppPage';

const ANIMATION_DURATION_MS = 450;

/** Saves the screen as SCREENSHOT_DIRECTORY/<language>-<size>/<name>.png. */
export async function captureScreen({ page }: AppPage, name: string): Promise<void> {
  const directory = requireValue(process.env.SCREENSHOT_DIRECTORY, 'SCREENSHOT_DIRECTORY');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // A click during a sheet's animation makes the browser scroll its clipped container, which a user cannot do.
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
  await page.screenshot({ path: path.join(directory, test.info().project.name, `${name}.png`) });
}
