/** Runs the tours in tests/screenshots. Further arguments go to Playwright, such as a tour name or --project=ar-phone. */
import { spawnSync } from 'node:child_process';

import { resolveArgumentPath } from './commandLine';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY');
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', 'tests/screenshots', ...playwrightArguments],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: resolveArgumentPath(outputDirectory) } }
);
process.exit(status ?? 1);
