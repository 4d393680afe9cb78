import type { LiveEvent } from '../../src/services/api';
import type { Schemas } from '../../src/types';
import { FakeSocket } from './FakeSocket';
import type {
  Handler,
  Method,
  PathFor,
  ReceivedRequest,
  RequestFor,
} from './types';

type Problem = Schemas['Problem'];

/** Thrown by a handler to answer with a problem document. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: Problem['code'], status = 422, rest?: Partial<Problem>) {
    super(code);
    this.problem = {
      code,
      status,
      title: code,
      detail: code,
      fieldErrors: [],
      ...rest,
    };
  }
}

interface Route {
  method: Method;
  path: string;
  handler(request: ReceivedRequest): unknown;
}

function matchPath(path: string, pathname: string) {
  const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(pathname);
  return match && { ...match.groups };
}

function countParams({ path }: Route): number {
  return path.split('{').length;
}

function createJsonResponse(body: unknown, status: number): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status });
}

/** The API in memory. It serves fixtures and repeats no lending rule. */
export class TestServer {
  /** While false, every request fails as it does with no network. */
  isReachable = true;
  readonly sockets: FakeSocket[] = [];
  private readonly routes = new Map<string, Route>();
  private readonly requests: (ReceivedRequest & { routeKey: string })[] = [];

  /** Sets a route's handler, replacing any earlier one. */
  on<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    handler: Handler<M, Path>
  ): this {
    this.routes.set(`${method} ${path}`, { method, path, handler });
    return this;
  }

  refuse<M extends Method>(
    method: M,
    path: PathFor<M>,
    ...refusal: ConstructorParameters<typeof Refusal>
  ): this {
    return this.on(method, path, () => {
      throw new Refusal(...refusal);
    });
  }

  /** Makes a route receive requests and never answer them. */
  hang<M extends Method>(method: M, path: PathFor<M>): this {
    return this.on(method, path, () => new Promise<never>(() => undefined));
  }

  getRequests<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path
  ) {
    const matches: ReceivedRequest[] = this.requests.filter(
      ({ routeKey }) => routeKey === `${method} ${path}`
    );
    return matches as RequestFor<M, Path>[];
  }

  /** Sends a live event to the app. Call it inside `act`. */
  emit(topic: LiveEvent['topic'], id?: string): void {
    this.sockets.at(-1)?.receive({ topic, id: id ?? null });
  }

  readonly createSocket = (url: string): WebSocket => {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    void Promise.resolve().then(() => socket.onopen?.());
    return socket as unknown as WebSocket;
  };

  readonly fetch: typeof fetch = (input, init) =>
    new Promise((resolve, reject) => {
      init?.signal?.addEventListener('abort', () =>
        reject(new Error('Aborted'))
      );
      this.handleRequest(new Request(input)).then(resolve, reject);
    });

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(request.url);
    const method = request.method.toLowerCase();
    const [route] = [...this.routes.values()]
      .filter(
        (item) => item.method === method && matchPath(item.path, pathname)
      )
      .sort((first, second) => countParams(first) - countParams(second));
    if (route === undefined) {
      console.warn(`TestServer has no handler for ${method} ${pathname}`);
      return createJsonResponse(new Refusal('not_found', 404).problem, 404);
    }

    const isJson = request.headers.get('Content-Type') === 'application/json';
    const received: ReceivedRequest = {
      pathParams: matchPath(route.path, pathname) ?? {},
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: isJson ? await request.json() : undefined,
    };
    this.requests.push({ ...received, routeKey: `${method} ${route.path}` });
    try {
      return createJsonResponse(await route.handler(received), 200);
    } catch (error) {
      if (error instanceof Refusal) {
        return createJsonResponse(error.problem, error.problem.status);
      }
      throw error;
    }
  }
}
