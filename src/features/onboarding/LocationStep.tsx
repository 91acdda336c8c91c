import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { IconTile } from '~/components/IconTile';
import { PageIntro } from '~/components/layout/PageIntro';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Text } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';

import { StepFooter } from './StepFooter';

const ASSURANCES = [
  { icon: 'cloud-offline-outline', key: 'onboarding.worksOffline' },
  { icon: 'shield-checkmark-outline', key: 'onboarding.protectsSpecies' },
  { icon: 'people-outline', key: 'onboarding.protectsKnowledge' },
] as const;

export function LocationStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  return (
    <>
      <ScrollContent className="gap-6 px-5 pt-6">
        <PageIntro
          icon="location-outline"
          title={t('onboarding.locationTitle')}
          message={t('onboarding.locationMessage')}
        />
        <View className="gap-4 rounded-2xl bg-warm-surface p-4">
          {ASSURANCES.map(({ icon, key }) => (
            <View key={key} className="flex-row items-center gap-3">
              <IconTile icon={icon} size={40} />
              <Text variant="small" tone="secondary" className="flex-1">
                {t(key)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollContent>
      <StepFooter>
        <Button
          label={t('onboarding.allowLocation')}
          onPress={() => location.requestPermission().finally(onDone)}
        />
        <Button variant="plain" label={t('common.skip')} onPress={onDone} className="mt-1" />
      </StepFooter>
    </>
  );
}
