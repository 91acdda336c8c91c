import { request as sendHttpRequest, FormData } from 'undici';
import { createPhoto } from '../factories/photos.js';
import type { Operation } from './operations.js';

export interface ApiRequest {
  params: object;
  query: object;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  text: string;
}

export function formatParameters(parameters: object): Record<string, string> {
  const entries = Object.entries(parameters).map(([name, value]) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return [name, text.toWellFormed()] as const;
  });
  return Object.fromEntries(entries);
}

async function encodeBody({ route }: Operation, body: unknown) {
  if (route.body) return JSON.stringify(body);
  if (!route.multipartBody) return undefined;
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await createPhoto())]));
  return form;
}

/** An empty `token` sends the request as a visitor. */
export async function sendRequest(
  serverUrl: string,
  token: string,
  operation: Operation,
  { params, query, body }: ApiRequest,
): Promise<ApiResponse> {
  const { route } = operation;
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(formatParameters(params)[name] ?? ''),
  );
  const search = new URLSearchParams(formatParameters(query));

  const response = await sendHttpRequest(`${serverUrl}${path}?${search.toString()}`, {
    method: route.method.toUpperCase(),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(route.body && { 'content-type': 'application/json' }),
    },
    body: await encodeBody(operation, body),
  });
  return { status: response.statusCode, text: await response.body.text() };
}
