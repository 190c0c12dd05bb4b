import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Connectivity } from './connectivity';
import { createOfflineError, createTimeoutError, parseErrorResponse, RequestError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface HttpRequest {
  method: HttpMethod;
  url: string;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  accessToken?: string;
  sequenceNumber?: number;
}

/** Resolves to the response's JSON body, or rejects with a `RequestError`. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;

interface TransportOptions {
  apiUrl: string;
  connectivity: Connectivity;
  adapter?: AxiosAdapter;
}

export function getAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createTransport({ apiUrl, connectivity, adapter }: TransportOptions): SendRequest {
  const http = axios.create({
    baseURL: apiUrl,
    adapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ method, url, query, body, signal, accessToken, sequenceNumber }) => {
    const isUpload = body instanceof FormData;
    const response = await http
      .request<unknown>({
        method,
        url,
        params: query,
        data: body,
        signal,
        headers: {
          ...(accessToken ? getAuthorizationHeaders(accessToken) : {}),
          'X-Write-Sequence': sequenceNumber,
        },
        timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        return error.code === AxiosError.ETIMEDOUT ? createTimeoutError() : createOfflineError();
      });

    const hasResponse = !(response instanceof RequestError);
    if (hasResponse && isSuccess(response.status, response.data)) {
      connectivity.setState({ isOnline: true });
      return response.status === 204 ? undefined : response.data;
    }

    const error = hasResponse ? parseErrorResponse(response.status, response.data) : response;
    // An upload can time out on a connection that still carries small requests.
    if (!isUpload) connectivity.setState({ isOnline: !error.isOffline });
    throw error;
  };
}

function isSuccess(status: number, body: unknown): boolean {
  return status === 204 || (status >= 200 && status < 300 && typeof body === 'object');
}
