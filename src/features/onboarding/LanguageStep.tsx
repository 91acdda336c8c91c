import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '~/components/BrandMark';
import { Button } from '~/components/Button';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Text } from '~/components/Text';

import { LanguageGrid } from './LanguageGrid';
import { StepFooter } from './StepFooter';

export function LanguageStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent className="gap-3 px-5 pt-4">
        <View className="mb-2 items-center">
          <BrandMark size={104} />
          <Text role="heading" variant="display" tone="brand">
            {t('common.appName')}
          </Text>
          <Text variant="small" tone="secondary" className="text-center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <Text weight="semibold">{t('onboarding.chooseLanguage')}</Text>
        <LanguageGrid />
      </ScrollContent>
      <StepFooter>
        <Button label={t('common.continue')} onPress={onDone} />
      </StepFooter>
    </>
  );
}
