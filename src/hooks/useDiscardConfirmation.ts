import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from './useAdapters';

/** Asks before any way of leaving the screen, while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
