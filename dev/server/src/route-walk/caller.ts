import type { paths } from '../../../../apps/mobile/src/platform/api/schema.generated.ts';
import type { TestServer } from '../testing/test-server.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type OperationsOf<Name extends Method> = {
  [
    Path in keyof paths as paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never
  ]: paths[Path][Name];
};
type Operations = OperationsOf<'get'> &
  OperationsOf<'post'> &
  OperationsOf<'put'> &
  OperationsOf<'patch'> &
  OperationsOf<'delete'>;

/** A method and a path of the OpenAPI document, such as `GET /api/orders/{id}`. */
export type Route = keyof Operations;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : never;
export type RequestBody<Name extends Route> = JsonOf<Operations[Name]['requestBody']>;
type ResponseBody<Name extends Route> = Operations[Name]['responses'] extends { 200: infer Success }
  ? JsonOf<Success>
  : undefined;

interface CallInput<Name extends Route> {
  params?: Operations[Name]['parameters']['path'];
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: (RequestBody<Name> & object) | FormData;
  /** Tells apart the calls of one route that run different queries. */
  variant?: string;
}

export interface WalkRequest {
  route: Route;
  variant?: string;
  method: Uppercase<Method>;
  url: string;
  options: {
    as?: { token: string };
    query?: Record<string, string>;
    headers?: Record<string, string>;
    body?: object;
  };
}

type Response = Awaited<ReturnType<TestServer['request']>>;
export type SendRequest = (request: WalkRequest) => Promise<Response>;

/** Undefined for a file or an empty body. */
export function readJsonBody(response: Response): unknown {
  const isJson = String(response.headers['content-type']).startsWith('application/json');
  return isJson && response.body ? response.json() : undefined;
}

/** Returns a function that calls a route as `user`, or as a guest, and throws unless it succeeds. */
export function createCaller(send: SendRequest, user?: { token: string }) {
  return async function callRoute<Name extends Route>(
    route: Name,
    { params, variant, ...options }: CallInput<Name> = {},
  ) {
    const [method, path] = route.split(' ') as [Uppercase<Method>, string];
    const pathValues: Record<string, string | number> = { ...params };
    const url = path.replace(/\{(\w+)\}/g, (_match, name: string) => String(pathValues[name]));
    const response = await send({ route, variant, method, url, options: { ...options, as: user } });
    if (response.statusCode >= 400)
      throw new Error(`${route} answered ${response.statusCode}: ${response.body}`);
    return readJsonBody(response) as ResponseBody<Name>;
  };
}

export type Caller = ReturnType<typeof createCaller>;
