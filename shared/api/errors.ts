/** The server answered with an error. `code` selects the message that the user sees. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds = 0
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** The server did not answer. It may still have processed the request. */
export class NetworkError extends Error {
  constructor(
    readonly reason: 'timeout' | 'unreachable',
    cause: unknown
  ) {
    super(`Request failed: ${reason}`, { cause });
    this.name = 'NetworkError';
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
