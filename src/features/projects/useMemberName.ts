import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';

export function useMemberName(): (member: Schemas['ProjectMember']) => string {
  const { t } = useTranslation();
  return ({ displayName, email }) => displayName ?? email ?? t('projects.unnamedMember');
}
