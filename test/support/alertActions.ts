import { randomUUID } from 'node:crypto';

import type { Schemas } from '~/api/schemas';

import { getResponseBody, type TestAccount } from './testServer';

export function putAlertRule({ api }: TestAccount, body: Schemas['AlertRuleInput']) {
  return getResponseBody(api.PUT('/alerts/{id}', { params: { path: { id: randomUUID() } }, body }));
}

export async function listAlertRules({ api }: TestAccount) {
  return (await getResponseBody(api.GET('/alerts'))).items;
}
