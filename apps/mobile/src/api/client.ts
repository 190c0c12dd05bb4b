import type { paths } from './schema.gen';
import type { HttpMethod, SendRequest } from './transport';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Content<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : undefined;

export type RequestParams<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { requestBody?: infer Body } ? Content<Body> : never;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = RequestParams<
  Method,
  Path
> &
  (paths[Path][Method] extends { requestBody: object }
    ? { body: RequestBody<Method, Path> }
    : { body?: RequestBody<Method, Path> }) & { signal?: AbortSignal };

/** A parameter list in which `Options` may be left out if it has no required property. */
export type OptionalIfEmpty<Options, Rest extends unknown[] = []> = object extends Options
  ? [options?: Options, ...Rest]
  : [options: Options, ...Rest];

export type ApiClient = {
  [Method in HttpMethod]: <Path extends ApiPath<Method>>(
    path: Path,
    ...options: OptionalIfEmpty<RequestOptions<Method, Path>>
  ) => Promise<ResponseBody<Method, Path>>;
};

export interface UntypedRequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export function fillPath(template: string, values: UntypedRequestOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

/** Gives `sendRequest` the types of the OpenAPI file. Responses are trusted to match them. */
export function createApiClient(sendRequest: SendRequest): ApiClient {
  const bindMethod =
    (method: HttpMethod) =>
    (template: string, { path, ...options }: UntypedRequestOptions = {}) =>
      sendRequest({ method, url: fillPath(template, path), ...options });

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
