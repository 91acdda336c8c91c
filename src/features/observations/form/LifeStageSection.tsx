import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/forms/Chip';
import type { Kingdom } from '~/lib/species';

import { listLifeStages } from './lifeStages';
import { OptionalSection } from './OptionalSection';
import { useObservationField } from './useObservationField';

export function LifeStageSection({ kingdom }: { kingdom: Kingdom | undefined }) {
  const { t } = useTranslation();
  const { value, setValue } = useObservationField('lifeStage');
  const stages = listLifeStages(kingdom);
  if (stages.length === 0) return null;

  return (
    <OptionalSection
      icon="leaf-outline"
      title={t('observations.lifeStage.label')}
      summary={value ? t(`observations.lifeStage.${value}`) : undefined}
    >
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {stages.map((stage) => (
          <Chip
            key={stage}
            label={t(`observations.lifeStage.${stage}`)}
            isSelected={stage === value}
            onPress={() => setValue(stage === value ? null : stage)}
          />
        ))}
      </View>
    </OptionalSection>
  );
}
