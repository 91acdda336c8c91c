import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '~/components/IconButton';
import { ProgressBar } from '~/components/ProgressBar';
import { useBackButton } from '~/hooks/useBackButton';
import { useUpdateSettings } from '~/hooks/useSettings';

import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { SignInStep } from './SignInStep';

const STEP_COUNT = 3;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const [step, setStep] = useState(1);
  const goBack = () => setStep(step - 1);
  useBackButton(goBack, step > 1);

  return (
    <View className="flex-1 bg-warm" style={{ paddingTop: top }}>
      {step > 1 && (
        <View className="flex-row items-center py-1 pl-1 pr-12">
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
          <View className="flex-1 px-12">
            <ProgressBar fraction={step / STEP_COUNT} label={t('onboarding.progress')} />
          </View>
        </View>
      )}
      {step === 1 && <LanguageStep onDone={() => setStep(2)} />}
      {step === 2 && <SignInStep onDone={() => setStep(3)} />}
      {step === 3 && (
        <LocationStep onDone={() => updateSettings({ hasFinishedOnboarding: true })} />
      )}
    </View>
  );
}
