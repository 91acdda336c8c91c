import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

const STEPS = ['file', 'columns', 'preview', 'summary'] as const;

type ImportStep = (typeof STEPS)[number];

export function StepIndicator({ currentStep }: { currentStep: ImportStep }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const currentIndex = STEPS.indexOf(currentStep);
  const label = t('imports.stepProgress', {
    step: currentIndex + 1,
    total: STEPS.length,
    name: t(`imports.steps.${currentStep}`),
  });
  useAnnouncement(label);

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="flex-row gap-1.5 border-b border-divider bg-surface px-4 pb-2 pt-3"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="grow gap-1">
          <View
            className={clsx('h-1 rounded-full', index <= currentIndex ? 'bg-brand' : 'bg-outline')}
          />
          {(!isNarrow || index === currentIndex) && (
            <Text
              variant="caption"
              tone={index === currentIndex ? 'brand' : 'muted'}
              weight={index === currentIndex ? 'semibold' : undefined}
              numberOfLines={1}
            >
              {t(`imports.steps.${step}`)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
