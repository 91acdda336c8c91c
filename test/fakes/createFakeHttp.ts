import type { Connectivity } from '~/adapters/connectivity/types';
import type { Files } from '~/adapters/files/types';
import type { Http } from '~/adapters/http/types';

export interface LoggedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  url: string;
}

/** A prefix of `METHOD /path`, such as `PUT /observations`, or a predicate. */
export type RequestMatcher = string | ((request: LoggedRequest) => boolean);

type SendRequest = (request: Request) => Promise<Response>;
type Interceptor = (request: Request, send: SendRequest) => Promise<Response>;

export interface HeldResponse {
  /** Resolves when the server has answered and the response is being withheld. */
  held: Promise<void>;
  release(): void;
}

export interface FakeHttp extends Http {
  /** Every attempt in order, including those made offline. */
  requests: LoggedRequest[];
  /** Routes the next `count` matching requests through `interceptor`. Returns a remover. */
  intercept(matcher: RequestMatcher, interceptor: Interceptor, count?: number): () => void;
  /** The server commits the request, and the app gets a network error. */
  dropResponse(matcher: RequestMatcher, count?: number): () => void;
  /** The request never reaches the server, and the app gets a network error. */
  failRequest(matcher: RequestMatcher, count?: number): () => void;
  /** Withholds the next matching response until it is released or the request is aborted. */
  holdResponse(matcher: RequestMatcher): HeldResponse;
  /** Requests in flight never settle, as for a process that has ended. */
  abandonRequests(): void;
}

interface FakeHttpOptions {
  apiBaseUrl: string;
  connectivity: Connectivity;
  files: Files;
  /** Defaults to Node's `fetch`. */
  send?: SendRequest;
}

function isMatch(matcher: RequestMatcher, request: LoggedRequest): boolean {
  return typeof matcher === 'string'
    ? `${request.method} ${request.path}`.startsWith(matcher)
    : matcher(request);
}

function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function createFakeHttp(options: FakeHttpOptions): FakeHttp {
  const { apiBaseUrl, connectivity, files, send = (request) => fetch(request) } = options;
  const requests: LoggedRequest[] = [];
  const rules = new Set<{ matcher: RequestMatcher; interceptor: Interceptor; count: number }>();
  const requestsInFlight = new Set<Request>();

  async function routeRequest(request: Request): Promise<Response> {
    const { method, url } = request;
    const loggedRequest = { method, url, path: new URL(url).pathname };
    requests.push(loggedRequest);
    if (!connectivity.getState().isOnline) throwNetworkError();

    const rule = [...rules].find(({ matcher }) => isMatch(matcher, loggedRequest));
    if (rule && --rule.count === 0) rules.delete(rule);
    const response = await (rule ? rule.interceptor(request, send) : send(request));
    return connectivity.getState().isOnline ? response : throwNetworkError();
  }

  function fetchRequest(request: Request): Promise<Response> {
    requestsInFlight.add(request);
    return new Promise((resolve, reject) => {
      const fail = (error: unknown) => requestsInFlight.delete(request) && reject(error);
      const abort = () => fail(request.signal.reason);
      if (request.signal.aborted) return abort();
      request.signal.addEventListener('abort', abort);
      routeRequest(request).then(
        (response) => requestsInFlight.delete(request) && resolve(response),
        fail,
      );
    });
  }

  function intercept(matcher: RequestMatcher, interceptor: Interceptor, count = 1): () => void {
    const rule = { matcher, interceptor, count };
    rules.add(rule);
    return () => rules.delete(rule);
  }

  return {
    apiBaseUrl,
    requests,
    intercept,
    fetch: fetchRequest,
    async uploadPhoto({ url, fileUri, headers, signal }) {
      const bytes = Uint8Array.from(await files.readBytes(fileUri));
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return fetchRequest(new Request(url, { method: 'POST', headers, body, signal }));
    },
    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      const response = await fetchRequest(new Request(url, { headers, signal }));
      if (!response.ok) return new Response(null, { status: response.status });
      const bytes = new Uint8Array(await response.arrayBuffer());
      onProgress(bytes.length);
      return new Response(await files.writeCacheFile(fileName, bytes));
    },
    dropResponse: (matcher, count) =>
      intercept(matcher, (request) => send(request).then(throwNetworkError), count),
    failRequest: (matcher, count) => intercept(matcher, async () => throwNetworkError(), count),
    holdResponse(matcher) {
      const held = createDeferred();
      const released = createDeferred();
      intercept(matcher, async (request) => {
        const response = await send(request);
        held.resolve();
        await released.promise;
        return response;
      });
      return { held: held.promise, release: released.resolve };
    },
    abandonRequests: () => requestsInFlight.clear(),
  };
}
