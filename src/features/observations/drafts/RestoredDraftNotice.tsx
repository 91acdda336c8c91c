import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useReportedAction } from '~/features/records/useReportedAction';
import { useAdapters } from '~/hooks/useAdapters';

import type { FormDraft } from './useFormDraft';

type Props = { draft: FormDraft; onRestart: () => void };

export function RestoredDraftNotice({ draft, onRestart }: Props) {
  const { t } = useTranslation();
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
    <View className="flex-row items-center gap-2.5 bg-link-soft py-1.5 pl-4 pr-1">
      <Icon name="create-outline" tone="link" />
      <Text variant="small" tone="secondary" className="flex-1">
        {t('observations.form.draftRestored')}
      </Text>
      <Button
        isCompact
        variant="link"
        label={t('observations.form.startOver')}
        onPress={() => runAction(restartForm)}
        className="max-w-[40%]"
      />
    </View>
  );
}
