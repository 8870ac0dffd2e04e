/** A request or a channel push that did not succeed. */
export class ApiError extends Error {
  /** The server's stable code, or `unreachable` when no answer of our server arrived in time. */
  readonly errorCode: string;

  constructor(errorCode: string) {
    super(`The server request failed with errorCode "${errorCode}".`);
    this.name = 'ApiError';
    this.errorCode = errorCode;
  }
}

const TRANSIENT_ERROR_CODES = ['unreachable', 'service_unavailable', 'internal_error'];

/** A body without an `errorCode` comes from a proxy or a captive portal, not from our server. */
export function parseErrorBody(body: unknown): ApiError {
  const hasErrorCode = typeof body === 'object' && body !== null && 'errorCode' in body;
  return new ApiError(hasErrorCode ? String(body.errorCode) : 'unreachable');
}

export function hasErrorCode(error: unknown, ...errorCodes: string[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

export function isServerUnreachable(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}
