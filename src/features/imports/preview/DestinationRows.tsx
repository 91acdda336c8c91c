import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { Row } from '~/components/lists/Row';
import { SelectRow } from '~/components/lists/SelectRow';
import { useOwnProjects } from '~/features/sharing/useOwnProjects';

export interface Destination {
  projectId: string | null;
  /** Applies without a project. */
  sharing: 'open' | 'private';
}

type Props = {
  destination: Destination;
  hasLicences: boolean;
  onChange: (destination: Destination) => void;
};

/** A project's own default decides the sharing, so it is then shown and not offered. */
export function DestinationRows({ destination, hasLicences, onChange }: Props) {
  const { t } = useTranslation();
  const projects = useOwnProjects();
  const project = projects.find(({ id }) => id === destination.projectId);
  const sharing = project?.defaultSharing ?? destination.sharing;
  const hasLicenceNote = sharing === 'open' && hasLicences;
  const sharingIcon = <Icon name="eye-outline" size={22} tone="muted" />;
  const hint = hasLicenceNote
    ? t('imports.preview.licenceNote')
    : t(`observations.sharing.${sharing}Hint`);

  return (
    <>
      {(projects.length > 0 || destination.projectId !== null) && (
        <SelectRow
          label={t('observations.sharing.projectLabel')}
          leading={<Icon name="folder-outline" size={22} tone="muted" />}
          choices={[
            ...projects.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('observations.sharing.noProject') },
          ]}
          value={destination.projectId}
          onChange={(projectId) => onChange({ ...destination, projectId })}
        />
      )}
      {project && (
        <Row
          label={t(`observations.sharing.${sharing}Summary`)}
          description={hint}
          leading={sharingIcon}
        />
      )}
      {destination.projectId === null && (
        <SelectRow
          label={t('observations.sharing.label')}
          description={hasLicenceNote ? hint : undefined}
          leading={sharingIcon}
          choices={(['open', 'private'] as const).map((value) => ({
            value,
            label: t(`observations.sharing.${value}`),
            description: t(`observations.sharing.${value}Hint`),
          }))}
          value={destination.sharing}
          onChange={(value) => onChange({ ...destination, sharing: value })}
        />
      )}
    </>
  );
}
