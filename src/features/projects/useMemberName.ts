import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { useSession } from '~/services/useSession';

export function useMemberName(): (member: Schemas['ProjectMember']) => string {
  const { t } = useTranslation();
  const { user } = useSession();
  return ({ id, displayName, email }) =>
    displayName ?? email ?? t(id === user?.id ? 'common.you' : 'projects.unnamedMember');
}
