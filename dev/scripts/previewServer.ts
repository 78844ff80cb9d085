import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import type { RunningServer } from './temporaryServer';

const PREVIEW_DIRECTORY = path.join(__dirname, '../preview');

/** Builds the browser preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<RunningServer> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    { cwd: PREVIEW_DIRECTORY, env }
  );
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
