import { randomUUID } from 'node:crypto';

import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { requireValue } from '@/shared/utils/errors';

const nodeFetch = (globalThis as { nodeFetch?: typeof fetch }).nodeFetch ?? fetch;

/** The platform services that connect a device to the test run's server. */
export function getServerConnection(): Pick<PlatformServices, 'serverUrl' | 'fetch'> {
  return { serverUrl: requireValue(process.env.TEST_SERVER_URL, 'TEST_SERVER_URL'), fetch: nodeFetch };
}

export function generateEmailAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function fetchSignInCode(contact: string): Promise<string> {
  const response = await nodeFetch(
    `${getServerConnection().serverUrl}/dev/sign-in-code?contact=${encodeURIComponent(contact)}`
  );
  return requireValue((await response.json()) as string | null, `a sign-in code for ${contact}`);
}

/** Makes every later request of `platform` fail or succeed. No network event is emitted. */
export function setOnline(platform: PlatformServices, isOnline: boolean): void {
  platform.fetch = isOnline ? nodeFetch : () => Promise.reject(new TypeError('Network request failed'));
}

/** The server processes the next request to `path`, and its response is lost. */
export function dropNextResponse(platform: PlatformServices, path: string): void {
  platform.fetch = async (request, options) => {
    const response = await nodeFetch(request, options);
    if (!request.url.endsWith(path)) return response;
    platform.fetch = nodeFetch;
    throw new TypeError('Connection reset');
  };
}
