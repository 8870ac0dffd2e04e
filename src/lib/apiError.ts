import type { components } from './apiSchema';

/** The server's stable codes, and `unreachable` when no answer of our server arrived in time. */
export type ErrorCode = components['schemas']['ErrorBody']['errorCode'] | 'unreachable';

/** A request or a channel push that did not succeed. */
export class ApiError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode) {
    super(`The server request failed with errorCode "${errorCode}".`);
    this.name = 'ApiError';
    this.errorCode = errorCode;
  }
}

/** A body without an `errorCode` comes from a proxy or a captive portal, not from our server. */
export function parseErrorBody(body: unknown): ApiError {
  const isErrorBody = typeof body === 'object' && body !== null && 'errorCode' in body;
  return new ApiError(isErrorBody ? (body.errorCode as ErrorCode) : 'unreachable');
}

export function hasErrorCode(error: unknown, ...errorCodes: ErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

export function isServerUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'service_unavailable', 'internal_error');
}
