import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';

import { Button } from './Button';

/** The only way to grant a permission that the user has refused permanently. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return (
    <Button
      isCompact
      variant="outline"
      label={t('common.openSettings')}
      onPress={dialogs.openAppSettings}
    />
  );
}
