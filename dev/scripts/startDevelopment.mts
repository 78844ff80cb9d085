/** `npm run dev`: the server with its reporting worker, the phone's bundler and the browser preview. */
import { spawnSync } from 'node:child_process';

// It loads only from an ES module, hence this file's extension.
import concurrently from 'concurrently';

const SERVER_COMMAND = 'poetry -C server run python -m dev.serve';
// Offline mode only skips the requests to Expo's own servers. Phones on the local network still connect.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  BROWSER: 'none',
};

// Runs alone and first, so that the line about an unreachable database is the only output.
if (spawnSync(`${SERVER_COMMAND} --prepare`, { shell: true, stdio: 'inherit' }).status !== 0) process.exit(1);

// Expo prints its QR code only to a terminal, so it runs raw while a nested process prefixes the other two.
const { result } = concurrently(
  [
    { command: 'expo start --port 8081', env: EXPO_ENVIRONMENT },
    {
      command: `concurrently --kill-others --names server,preview "${SERVER_COMMAND}" "expo start dev/preview --web --port 8082"`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] }
);
result.catch(() => (process.exitCode = 1));
