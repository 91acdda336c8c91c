import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { useBackButton } from '~/hooks/useBackButton';

type Props = ComponentProps<typeof Button> & { onBack: () => void };

/** A step's main button, beside a way back that Android's back button also takes. */
export function StepButtons({ onBack, ...mainButton }: Props) {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <BottomBar className="flex-row gap-2 px-4 py-3">
      <Button
        isCollapsible
        variant="outline"
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack}
      />
      <Button className="flex-1" {...mainButton} />
    </BottomBar>
  );
}
