import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '~/api/generated/schema';
import type { Schemas } from '~/api/schemas';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

export interface Credentials {
  token: string;
  user: Schemas['User'];
}

export type ApiClient = Client<paths>;

/** Calls a route that only the server's development entry point has. */
async function getDevelopmentResource<Body>(serverUrl: string, path: string): Promise<Body> {
  const response = await fetch(`${serverUrl}/dev/${path}`);
  if (!response.ok) {
    throw new Error(`GET /dev/${path} failed with status ${response.status}`);
  }
  return response.json();
}

export function listTestLogins(serverUrl: string): Promise<TestLogin[]> {
  return getDevelopmentResource(serverUrl, 'logins');
}

/** Lists what the local SMTP server has received, newest first. */
export function listEmailMessages(serverUrl: string, recipient?: string): Promise<EmailMessage[]> {
  const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
  return getDevelopmentResource(serverUrl, `messages${query}`);
}

export async function readEmailedCode(serverUrl: string, email: string): Promise<string> {
  const [message] = await listEmailMessages(serverUrl, email);
  if (!message?.code) {
    throw new Error(`No sign-in code was sent to ${email}`);
  }
  return message.code;
}

/** A typed client for the holder of `token`, or for a visitor when `token` is omitted. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Returns the body of a successful API call, and throws the problem details of a failed one. */
export async function getResponseBody<Body>(
  call: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await call;
  if (data === undefined) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data;
}

export async function signInByEmailedCode(serverUrl: string, email: string): Promise<Credentials> {
  const client = createApiClient(serverUrl);
  await client.POST('/auth/request-code', { body: { email } });
  const code = await readEmailedCode(serverUrl, email);
  return getResponseBody(client.POST('/auth/verify', { body: { email, code } }));
}
