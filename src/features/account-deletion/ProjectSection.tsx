import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { Section } from '~/components/layout/Section';
import { useMemberName } from '~/features/projects/useMemberName';

import { ConsequenceLine } from './ConsequenceLine';
import { RecordCounts } from './RecordCounts';

export type PreviewedProject = Schemas['DeletionPreview']['projects'][number];

type Props = {
  project: PreviewedProject;
  /** Null deletes the project. */
  successorId: string | null;
  onChange: (successorId: string | null) => void;
};

export function ProjectSection({ project, successorId, onChange }: Props) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const choices = [
    ...project.successors.map((member) => ({ value: member.id, label: getMemberName(member) })),
    { value: null, label: t('accountDeletion.noSuccessor') },
  ];

  return (
    <Section title={project.name}>
      <RecordCounts {...project.records} />
      {project.isLead && successorId === null && (
        <ConsequenceLine text={t('accountDeletion.projectDeleted')} />
      )}
      {project.successors.length > 0 && (
        <ChoiceField
          label={t('accountDeletion.successor')}
          choices={choices}
          value={successorId}
          onChange={onChange}
        />
      )}
    </Section>
  );
}
