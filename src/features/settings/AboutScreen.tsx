import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '~/components/BrandMark';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { Text } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';

import { DataCredits } from './DataCredits';

const BUNDLED_CREDIT_KEYS = [
  'settings.translationNote',
  'settings.baseMapCredit',
  'settings.artworkCredit',
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useAdapters();
  return (
    <Screen title={t('settings.about')}>
      <ScrollContent>
        <View className="items-center bg-warm px-6 py-6">
          <BrandMark size={104} />
          <Text variant="display" tone="brand">
            {t('common.appName')}
          </Text>
          <Text variant="small" tone="secondary" className="text-center">
            {t('onboarding.tagline')}
          </Text>
          <Text variant="caption" tone="muted" className="mt-2">
            {t('settings.version', { version: device.appVersion })}
          </Text>
        </View>
        <Section title={t('settings.bundledCredits')}>
          {BUNDLED_CREDIT_KEYS.map((key) => (
            <Text key={key} variant="small" tone="secondary">
              {t(key)}
            </Text>
          ))}
        </Section>
        <DataCredits />
      </ScrollContent>
    </Screen>
  );
}
