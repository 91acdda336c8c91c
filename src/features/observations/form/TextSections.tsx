import { useTranslation } from 'react-i18next';

import { TextField } from '~/components/forms/TextField';
import type { IconName } from '~/components/Icon';
import { useLocalKnowledgeAudience } from '~/features/sharing/useLocalKnowledgeAudience';

import { OptionalSection } from './OptionalSection';
import { useObservationField } from './useObservationField';

export function NotesSection() {
  return <TextSection name="notes" icon="document-text-outline" />;
}

export function LocalKnowledgeSection() {
  const hint = useLocalKnowledgeAudience(useObservationField('sharingSettings').value);
  return <TextSection name="localKnowledge" icon="chatbubble-ellipses-outline" hint={hint} />;
}

type Props = { name: 'notes' | 'localKnowledge'; icon: IconName; hint?: string };

function TextSection({ name, icon, hint }: Props) {
  const { t } = useTranslation();
  const { value, setValue, error } = useObservationField(name);

  return (
    <OptionalSection
      icon={icon}
      title={t(`observations.${name}.label`)}
      summary={value}
      hasError={error !== undefined}
    >
      <TextField
        multiline
        label={t(`observations.${name}.prompt`)}
        hint={hint}
        error={error}
        value={value}
        onChangeText={setValue}
      />
    </OptionalSection>
  );
}
