import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { useScreenExit } from '~/hooks/useScreenExit';
import { useSession } from '~/services/useSession';

import type { Project } from '../projectQueries';
import { useConfirmedChange } from './useConfirmedChange';

/** A member leaves the project; its lead deletes it. */
export function ProjectExitRow({
  project: { id, name, isLead, memberCount },
}: {
  project: Project;
}) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { user } = useSession();
  const applyChange = useConfirmedChange();
  const action = isLead ? 'delete' : 'leave';
  if (!user) return null;

  const exitProject = async () => {
    const confirmation = {
      title: t(`projects.${action}.title`, { name }),
      message: t(`projects.${action}.message`),
      confirmLabel: t(`projects.${action}.label`),
    };
    const path = { id, userId: user.id };
    const hasExited = await applyChange(confirmation, (api) =>
      api.request((client) =>
        isLead
          ? client.DELETE('/projects/{id}', { params: { path: { id } } })
          : client.DELETE('/projects/{id}/members/{userId}', { params: { path } }),
      ),
    );
    if (hasExited) closeScreen();
  };

  return (
    <RowGroup note={isLead && memberCount > 1 ? t('projects.delete.hint') : undefined}>
      <LinkRow isDestructive label={t(`projects.${action}.label`)} onPress={exitProject} />
    </RowGroup>
  );
}
