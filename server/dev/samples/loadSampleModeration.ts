import sql, { type Sql } from 'sql-template-tag';
import { queryOptionalRow } from '../../src/db/queries.js';
import { suggestSpecies } from '../../src/features/identification/service.js';
import type { ReviewDecision } from '../../src/features/moderation/schemas.js';
import { decideReview, flagRecord } from '../../src/features/moderation/service.js';
import type { Account } from '../../src/visibility/viewer.js';
import type { DataContext } from '../loadDataSets.js';
import { ensureAccount, testLogins } from '../testLogins.js';

type Login = keyof typeof testLogins;

interface SampleReview {
  /** One of the first test login's records. */
  speciesId: string;
  flags: { login: Login | null; reason: string; note?: string }[];
  decision?: ReviewDecision;
}

const sampleReviews: SampleReview[] = [
  {
    speciesId: 'mycteria-leucocephala',
    flags: [
      { login: 'projectLead', reason: 'sensitive', note: 'The pin is on the nesting trees.' },
      { login: 'secondContributor', reason: 'other', note: 'The photos show far fewer than 120.' },
      { login: null, reason: 'wrong_place' },
    ],
  },
  {
    speciesId: 'chelonia-mydas',
    flags: [{ login: 'curator', reason: 'wrong_species', note: 'This may be an olive ridley.' }],
  },
  {
    speciesId: 'apis-florea',
    flags: [{ login: 'curator', reason: 'other', note: 'The count looks like a guess.' }],
    decision: { action: 'request_edit', message: 'Please note how you counted the 200 bees.' },
  },
  {
    speciesId: 'calotes-versicolor',
    flags: [{ login: 'curator', reason: 'inappropriate' }],
    decision: { action: 'hide', message: 'The photo is from another record.' },
  },
];

const sampleSuggestions: { login: Login; speciesId: string; note: string }[] = [
  {
    login: 'projectLead',
    speciesId: 'rhacophorus-malabaricus',
    note: 'Could be a young one. Look for red webbing between the toes.',
  },
  { login: 'secondContributor', speciesId: 'hoplobatrachus-tigerinus', note: '' },
];

export async function loadSampleModeration({ dependencies, transaction }: DataContext) {
  const now = dependencies.clock.now();

  async function getAccount(login: Login): Promise<Account> {
    const id = await ensureAccount(transaction, testLogins[login]);
    return { id, roles: login === 'curator' ? ['curator'] : [], projectIds: [] };
  }

  /** A sample may have been edited or deleted in an existing database. */
  async function findSampleId(condition: Sql) {
    const owner = await getAccount('contributor');
    const sample = await queryOptionalRow<{ id: string }>(
      transaction,
      sql`SELECT o.id FROM observations AS o LEFT JOIN species USING (species_key)
          WHERE user_id = ${owner.id} AND is_sample AND is_public AND ${condition} LIMIT 1`,
    );
    return sample?.id;
  }

  for (const { speciesId, flags, decision } of sampleReviews) {
    const targetId = await findSampleId(sql`species.id = ${speciesId}`);
    if (!targetId) continue;
    for (const { login, reason, note = '' } of flags) {
      const author = login && (await getAccount(login));
      await flagRecord(transaction, author, { targetId, reason, note }, now);
    }
    const review = await queryOptionalRow<{ id: string }>(
      transaction,
      sql`SELECT id FROM reviews WHERE observation_id = ${targetId}`,
    );
    if (review && decision) {
      await decideReview(transaction, await getAccount('curator'), review.id, decision, now);
    }
  }

  const unidentifiedId = await findSampleId(sql`species_key IS NULL`);
  if (!unidentifiedId) return;
  for (const { login, ...suggestion } of sampleSuggestions) {
    await suggestSpecies(transaction, await getAccount(login), unidentifiedId, suggestion, now);
  }
}
