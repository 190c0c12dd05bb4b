import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Page } from '@/api/types';

export interface FakeRequest {
  /** The method and the URL's path, such as `GET /cafes/cafe-1`. */
  target: string;
  /** The values of the route's `{placeholders}`. */
  path: Record<string, string>;
  query: Record<string, unknown>;
  /** The JSON body, or the fields of a multipart body. */
  body: unknown;
  accessToken: string | undefined;
}

/** A response other than a 200 with a JSON body. Status 0 is a network failure. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export type FakeHandler = (request: FakeRequest) => unknown;

/**
 * Responses by route: a regular expression with placeholders, such as `'GET /cafes/{id}'`. A response
 * is a JSON body, a `FakeResponse`, or a function that returns either, possibly as a promise. A
 * function that returns nothing gives a 204.
 */
export type FakeResponses = Record<string, object | FakeHandler>;

export const NO_CONTENT = new FakeResponse(204, '');
export const NETWORK_FAILURE = new FakeResponse(0);
export const NO_RESPONSE = new Promise<never>(() => undefined);

export function buildPage<Row>(results: Row[], next: string | null = null): Page<Row> {
  return { results, next };
}

export function buildError(
  status: number,
  code = 'error',
  message = 'Something went wrong.',
  fields: Record<string, string[]> = {},
): FakeResponse {
  return new FakeResponse(status, { code, message, fields });
}

export interface FakeHttp {
  adapter: AxiosAdapter;
  /** Adds responses, which take precedence over earlier ones. */
  respond: (responses: FakeResponses) => void;
  /** The requests that reached `route`, or all of them, oldest first. */
  getRequests: (route?: string) => FakeRequest[];
  setOnline: (isOnline: boolean) => void;
}

function matchRoute(route: string, request: FakeRequest): FakeRequest | null {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(request.target);
  return match && { ...request, path: { ...match.groups } };
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    target: [config.method?.toUpperCase(), config.url].join(' '),
    path: {},
    query: { ...(config.params as object | undefined) },
    body: parseBody(config.data),
    accessToken: (config.headers.Authorization as string | undefined)?.replace('Bearer ', ''),
  };
}

export function createFakeHttp(responses: FakeResponses = {}): FakeHttp {
  const routes = Object.entries(responses);
  const requests: FakeRequest[] = [];
  let isOnline = true;

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    requests.push(request);
    for (const [route, stub] of routes) {
      const match = matchRoute(route, request);
      if (!match) continue;
      const result = await (typeof stub === 'function' ? (stub as FakeHandler)(match) : stub);
      if (result === undefined) return NO_CONTENT;
      return result instanceof FakeResponse ? result : new FakeResponse(200, result);
    }
    return buildError(404, 'not_found', `No fake response for ${request.target}.`);
  }

  return {
    async adapter(config) {
      const { status, body } = isOnline
        ? await handleRequest(parseRequest(config))
        : NETWORK_FAILURE;
      if (status === 0) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const data = typeof body === 'string' ? body : JSON.stringify(body);
      return { status, statusText: '', headers: {}, config, data };
    },
    respond: (addedResponses) => routes.unshift(...Object.entries(addedResponses)),
    getRequests: (route = '.*') => requests.flatMap((request) => matchRoute(route, request) ?? []),
    setOnline: (value) => (isOnline = value),
  };
}
