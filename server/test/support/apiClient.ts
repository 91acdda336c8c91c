import type { Server } from 'node:http';
import supertest from 'supertest';
import { expect } from 'vitest';
import type { Route } from '../../src/http/defineRoute.js';
import { listProblemCodes } from '../../src/http/openApi.js';
import { problemSchema } from '../../src/http/problems.js';
import { routes } from '../../src/routes.js';

export type ApiClient = Record<Route['method'], (url: string) => supertest.Test>;

/** Every response is checked against what its route declares in openapi.json. */
export function createApiClient(server: Server, token?: string): ApiClient {
  const createMethod = (method: Route['method']) => (url: string) => {
    const request = supertest(server)[method](url);
    if (token) request.auth(token, { type: 'bearer' });
    return request.expect((response) => expectDeclaredResponse(findRoute(method, url), response));
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

function findRoute(method: Route['method'], url: string): Route | undefined {
  const { pathname } = new URL(url, 'http://localhost');
  const candidates = routes.filter(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return candidates.find((route) => route.path === pathname) ?? candidates[0];
}

function expectDeclaredResponse(route: Route | undefined, response: supertest.Response): void {
  if (response.status >= 400) {
    const problem = problemSchema.parse(response.body);
    if (route && problem.status < 500) expect(listProblemCodes(route)).toContain(problem.code);
  } else if (route?.response && response.status === 200) {
    // Parsing strips undeclared properties, so this also fails when a handler leaks one.
    expect(response.body).toEqual(route.response.parse(response.body));
  }
}
