import createClient, { type Client } from 'openapi-fetch';

import type { PlatformServices } from '../platform/PlatformServices';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;
export type SendRequest = (request: Request) => Promise<Response>;

const REQUEST_TIMEOUT_MS = 10_000;
/** For large bodies, and for requests that wait for ZATCA. */
export const LONG_REQUEST_TIMEOUT_MS = 90_000;

interface ClientOptions {
  timeoutMs?: number;
  /** Wraps each request, to add credentials. */
  authorizeRequest?: (request: Request, sendRequest: SendRequest) => Promise<Response>;
}

export function createApiClient(
  platform: PlatformServices,
  { timeoutMs = REQUEST_TIMEOUT_MS, authorizeRequest }: ClientOptions = {}
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await platform.fetch(request, { signal: AbortSignal.any([timeoutSignal, request.signal]) });
    } catch (error) {
      throw new NetworkError(timeoutSignal.aborted ? 'timeout' : 'unreachable', error);
    }
  }

  return createClient<paths>({
    baseUrl: platform.serverUrl,
    fetch: request => (authorizeRequest ? authorizeRequest(request, sendRequest) : sendRequest(request)),
  });
}

/** Returns the body of a successful response. Throws ApiError or NetworkError otherwise. */
export async function readData<Data>(
  call: Promise<{ data?: Data; error?: Partial<Schemas['ErrorResponse']>; response: Response }>
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    // Any other failure is a body that was cut off, or that a captive portal replaced.
    throw cause instanceof ApiError || cause instanceof NetworkError ? cause : new NetworkError('unreachable', cause);
  });
  if (response.ok) return data as Data;
  // A proxy's error page has no code.
  throw new ApiError(
    response.status,
    error?.code ?? 'server_error',
    error?.message ?? `HTTP status ${response.status}`,
    Number(response.headers.get('Retry-After'))
  );
}
