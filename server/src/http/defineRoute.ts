import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Account, Viewer } from '../visibility/viewer.js';
import { parseInput } from './parseInput.js';
import type { ProblemCode } from './problems.js';

/** The router enforces the level before it reads the request body. */
export type AccessLevel = 'public' | 'account' | 'curator';

type OptionalSchema<Schema = z.ZodType> = Schema | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteDeclaration<Level, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/observations/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  /** `rule` states which rows and fields the caller gets. The handler enforces it. */
  access: { level: Level; rule: string };
  params?: Params;
  query?: Query;
  /** The JSON body. */
  body?: Body;
  /** Replaces `limits.jsonBodyBytes` for this route. */
  bodyLimitBytes?: number;
  /** Documents a multipart body, which the handler reads from `request`. */
  multipartBody?: z.ZodType;
  /** The JSON response. Without `response` or `responseContentTypes`, the status is 204. */
  response?: Result;
  /** Documents a response that the handler writes itself, such as a file or a stream. */
  responseContentTypes?: string[];
  /** The codes that the handler throws. Those that the router throws are implied. */
  problems?: ProblemCode[];
}

interface RequestContext<CurrentViewer = Viewer> {
  viewer: CurrentViewer;
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

interface RouteDefinition<Level, Params, Query, Body, Result> extends RouteDeclaration<
  Level,
  Params,
  Query,
  Body,
  Result
> {
  handler: (
    context: RequestContext<Level extends 'public' ? Viewer : Account> & {
      params: Parsed<Params>;
      query: Parsed<Query>;
      body: Parsed<Body>;
    },
  ) => Promise<Result extends z.ZodType ? z.output<Result> : void>;
}

export interface Route extends RouteDeclaration<
  AccessLevel,
  z.ZodObject,
  z.ZodObject,
  z.ZodType,
  z.ZodType
> {
  handle(context: RequestContext): Promise<unknown>;
}

/** Declares one operation. The router and openapi.json both derive from the declaration. */
export function defineRoute<
  Level extends AccessLevel,
  Params extends OptionalSchema<z.ZodObject> = undefined,
  Query extends OptionalSchema<z.ZodObject> = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>({ handler, ...declaration }: RouteDefinition<Level, Params, Query, Body, Result>): Route {
  const { params, query, body } = declaration;
  return {
    ...declaration,
    handle(context) {
      const input = {
        params: params && parseInput(params, context.request.params, 'path'),
        query: query && parseInput(query, context.request.query, 'query'),
        body: body && parseInput(body, context.request.body, 'body'),
        ...context,
      };
      // TypeScript cannot resolve the conditional types while their parameters are generic.
      return handler(input as Parameters<typeof handler>[0]);
    },
  };
}
