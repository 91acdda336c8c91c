import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { ProgressBar } from '~/components/ProgressBar';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

/** Shows an unfinished catalogue download, and why it has stopped. */
export function CatalogueProgress() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const { catalogueUpdater } = useServices();
  const { progress, error } = useStore(catalogueUpdater.store);
  if (progress === null) return null;

  const title = t(error ? 'species.catalogue.paused' : 'species.catalogue.downloading');
  const stopReason = isOnline ? getErrorMessage(error, t) : t('species.catalogue.resumesOnline');
  return (
    <View
      className={clsx(
        'gap-1.5 border-b border-outline px-4 py-3',
        error ? 'bg-warning-soft' : 'bg-brand-soft',
      )}
    >
      <View className="flex-row gap-3">
        <Text variant="small" weight="semibold" className="flex-1">
          {title}
        </Text>
        <Text variant="small" weight="semibold" tone={error ? 'warning' : 'brand'}>
          {formatNumber(progress, { style: 'percent' })}
        </Text>
      </View>
      <ProgressBar fraction={progress} label={title} />
      <Text variant="caption" tone="secondary">
        {error ? stopReason : t('species.catalogue.hint')}
      </Text>
      {Boolean(error) && isOnline && (
        <Button
          variant="outline"
          isCompact
          icon="refresh"
          label={t('common.retry')}
          onPress={catalogueUpdater.updateNow}
          className="self-start"
        />
      )}
    </View>
  );
}
