import { useTranslation } from 'react-i18next';

import { FactRow } from '~/components/lists/FactRow';
import type { SharingSettings } from '~/features/sharing/sharingSettings';
import { useOwnProjects } from '~/features/sharing/useOwnProjects';

type Props = Pick<SharingSettings, 'sharing' | 'projectId'> & {
  /** The server's name for the project. An unsent record has none. */
  projectName?: string | null;
};

export function SharingFacts({ sharing, projectId, projectName }: Props) {
  const { t } = useTranslation();
  const ownProject = useOwnProjects().find(({ id }) => id === projectId);
  const name = projectName ?? ownProject?.name;

  return (
    <>
      {name !== undefined && (
        <FactRow label={t('observations.sharing.projectLabel')} value={name} />
      )}
      <FactRow
        label={t('observations.detail.visibleTo')}
        value={t(`observations.sharing.${sharing}`)}
      />
    </>
  );
}
