import type { Sharing } from '../http/schemas.js';
import type { Account } from '../visibility/viewer.js';

interface SharingTerms {
  sharing: Sharing;
  projectId: string | null;
}

/**
 * A record can be queued for a project that its owner has left since. It is stored without the
 * project instead of being refused, and becomes private if it was shared with that project only.
 */
export function resolveSharing({ sharing, projectId }: SharingTerms, owner: Account): SharingTerms {
  if (projectId && owner.projectIds.includes(projectId)) return { sharing, projectId };
  return { sharing: sharing === 'project' ? 'private' : sharing, projectId: null };
}
