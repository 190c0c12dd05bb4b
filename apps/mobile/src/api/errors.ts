import type { Schemas } from './types';

type ErrorBody = Schemas['ApiError'];

const OFFLINE_CODE = 'offline';
const TIMEOUT_CODE = 'timeout';

/** Every failure of an API call. `message` is written for the member. */
export class RequestError extends Error {
  /** The HTTP status, or 0 if the API did not respond. */
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(status: number, code: string, message: string, fields: ErrorBody['fields'] = {}) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isOffline(): boolean {
    return this.code === OFFLINE_CODE || this.isTimeout;
  }

  get isTimeout(): boolean {
    return this.code === TIMEOUT_CODE;
  }

  getFieldMessage(fieldName: string): string | undefined {
    return this.fields[fieldName]?.[0];
  }
}

export function createOfflineError(): RequestError {
  return new RequestError(
    0,
    OFFLINE_CODE,
    'Can’t reach Cupstamp. Check your connection and try again.',
  );
}

export function createTimeoutError(): RequestError {
  return new RequestError(
    0,
    TIMEOUT_CODE,
    'That took too long. Check your connection and try again.',
  );
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

/** A body in another format comes from a proxy or a captive portal, so it counts as offline. */
export function parseErrorResponse(status: number, body: unknown): RequestError {
  if (isErrorBody(body)) return new RequestError(status, body.code, body.message, body.fields);
  if (status === 500) {
    return new RequestError(status, 'server_error', 'Something went wrong on our side. Try again.');
  }
  return createOfflineError();
}
