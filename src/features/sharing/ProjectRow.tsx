import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { SelectRow } from '~/components/lists/SelectRow';

import { applyProject, type SharingSettings } from './sharingSettings';
import { useOwnProjects } from './useOwnProjects';

type Props = { settings: SharingSettings; onChange: (settings: SharingSettings) => void };

/** Renders nothing for a user without projects. */
export function ProjectRow({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const projects = useOwnProjects();
  if (projects.length === 0 && settings.projectId === null) return null;

  function selectProject(projectId: string | null) {
    if (projectId === settings.projectId) return;
    onChange(applyProject(settings, projects.find(({ id }) => id === projectId) ?? null));
  }

  return (
    <SelectRow
      label={t('observations.sharing.projectLabel')}
      leading={<Icon name="folder-outline" size={22} tone="muted" />}
      choices={[
        { value: null, label: t('observations.sharing.noProject') },
        ...projects.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={settings.projectId}
      onChange={selectProject}
    />
  );
}
