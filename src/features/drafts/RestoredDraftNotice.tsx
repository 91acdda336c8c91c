import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { useReportedAction } from '~/hooks/useReportedAction';

import type { FormDraft } from './useFormDraft';

type Props = { draft: FormDraft; onRestart: () => void };

export function RestoredDraftNotice({ draft, onRestart }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { dialogs } = useAdapters();
  const runAction = useReportedAction();

  async function restartForm() {
    const isConfirmed = await dialogs.confirm({
      title: t('records.discardDraftTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await draft.discard();
    onRestart();
  }

  return (
    <View
      className={clsx(
        'bg-link-soft py-1.5 pl-4 pr-1',
        !isNarrow && 'flex-row items-center gap-2.5',
      )}
    >
      {!isNarrow && <Icon name="create-outline" tone="link" />}
      <Text variant="small" tone="secondary" className="shrink grow">
        {t('observations.form.draftRestored')}
      </Text>
      <Button
        isCompact
        variant="link"
        label={t('observations.form.startOver')}
        onPress={() => runAction(restartForm)}
        className={isNarrow ? 'self-end' : 'max-w-[40%]'}
      />
    </View>
  );
}
