import { useTranslation } from 'react-i18next';

import type { SharingSettings } from './sharingSettings';
import { useOwnProjects } from './useOwnProjects';

/** Returns the sentence that tells the owner who sees a record's local knowledge. */
export function useLocalKnowledgeAudience({
  sharing,
  projectId,
}: Pick<SharingSettings, 'sharing' | 'projectId'>): string {
  const { t } = useTranslation();
  const project = useOwnProjects().find(({ id }) => id === projectId);
  if (sharing !== 'open' || !project?.allowsLocalKnowledge)
    return t('observations.localKnowledge.visibleToOwner');
  return t('observations.localKnowledge.visibleToEveryone', {
    community: project.communityName ?? project.name,
  });
}
