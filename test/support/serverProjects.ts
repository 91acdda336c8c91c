import type { Schemas } from '~/api/schemas';

import { getResponseBody, type TestAccount } from './testServer';

export const CONSENT = {
  allowsLocalKnowledge: true,
  communityName: 'Kadar',
  consentedOn: '2025-07-01',
};

/** Returns the id of a project that `members` have joined by invitation. */
export async function createServerProject(
  lead: TestAccount,
  members: TestAccount[] = [],
  overrides: Partial<Schemas['ProjectInput']> = {},
): Promise<string> {
  const body = { name: 'Valparai survey', ...overrides };
  const { id } = await getResponseBody(lead.api.POST('/projects', { body }));
  for (const member of members) {
    await inviteAccount(lead, id, member);
    const { items } = await getResponseBody(member.api.GET('/invitations'));
    for (const invitation of items) {
      await member.api.POST('/invitations/{id}/acceptance', {
        params: { path: { id: invitation.id } },
      });
    }
  }
  return id;
}

export async function inviteAccount(lead: TestAccount, id: string, { email }: TestAccount) {
  await lead.api.POST('/projects/{id}/invitations', { params: { path: { id } }, body: { email } });
}

export function getServerProject({ api }: TestAccount, id: string) {
  return getResponseBody(api.GET('/projects/{id}', { params: { path: { id } } }));
}
