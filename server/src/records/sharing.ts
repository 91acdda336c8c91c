import type { Queryable } from '../db/pool.js';
import { isMember } from '../features/projects/membership.js';
import type { Sharing } from '../http/schemas.js';
import type { Account } from '../visibility/viewer.js';

interface SharingTerms {
  sharing: Sharing;
  projectId: string | null;
}

/**
 * A record can be queued for a project that its owner has left since. It is stored without the
 * project instead of being refused, and becomes private if it was shared with that project only.
 * Call it after `reserveChangeVersions`, whose lock keeps the membership from ending meanwhile.
 */
export async function resolveSharing(
  transaction: Queryable,
  { sharing, projectId }: SharingTerms,
  owner: Account,
): Promise<SharingTerms> {
  if (projectId && (await isMember(transaction, owner.id, projectId)))
    return { sharing, projectId };
  return { sharing: sharing === 'project' ? 'private' : sharing, projectId: null };
}
