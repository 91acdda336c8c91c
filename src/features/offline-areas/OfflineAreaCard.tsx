import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Badge } from '~/components/Badge';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { ProgressBar } from '~/components/ProgressBar';
import { Text } from '~/components/Text';
import type { OfflineArea } from '~/db/offlineAreas';
import { useOpenMap } from '~/features/map/useOpenMap';
import { useAdapters } from '~/hooks/useAdapters';
import { useErrorToast } from '~/hooks/useErrorToast';
import { useFormat } from '~/hooks/useFormat';
import { useFormatSize } from '~/hooks/useFormatSize';
import { STORAGE_LIMIT_CODE } from '~/services/offline-areas/createOfflineAreaDownloader';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

const STATE_TILES = {
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  incomplete: { icon: 'alert-circle-outline', tone: 'warning' },
  complete: { icon: 'map-outline', tone: 'success' },
} as const;

export function OfflineAreaCard({ area }: { area: OfflineArea }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { offlineAreas } = useServices();
  const { formatDate, formatNumber } = useFormat();
  const formatSize = useFormatSize();
  const showError = useErrorToast();
  const openMap = useOpenMap();
  const isOnline = useIsOnline();
  const { id, name, state, progress, errorCode } = area;
  const percent = formatNumber(progress, { style: 'percent' });
  const size = formatSize(area.sizeBytes);

  async function deleteArea() {
    await offlineAreas.deleteArea(id).catch(showError);
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('offlineAreas.deleteTitle', { name }),
      message: t('offlineAreas.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteArea();
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...STATE_TILES[state]} />
        <View className="flex-1 items-start">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" tone="muted">
            {state === 'complete' ? size : `${size} · ${percent}`}
          </Text>
          {state === 'complete' && (
            <Text variant="small" tone="muted">
              {t('offlineAreas.downloaded', { date: formatDate(area.downloadedAt) })}
            </Text>
          )}
        </View>
        {state !== 'downloading' && (
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={confirmDeletion} />
        )}
      </View>
      {state === 'downloading' && (
        <>
          <ProgressBar
            fraction={progress}
            label={t('offlineAreas.downloading', { name, percent })}
          />
          <Button isCompact variant="outline" label={t('common.cancel')} onPress={deleteArea} />
        </>
      )}
      {state === 'incomplete' && (
        <>
          <View className="items-start gap-1">
            <Badge tone="warning" label={t('offlineAreas.incomplete')} />
            <Text variant="small" tone="secondary">
              {errorCode === STORAGE_LIMIT_CODE
                ? t('offlineAreas.storageLimit')
                : getErrorMessage({ code: errorCode }, t)}
            </Text>
          </View>
          <Button
            isCompact
            variant="tonal"
            icon="cloud-download-outline"
            label={t('offlineAreas.resume')}
            isDisabled={!isOnline}
            onPress={() => offlineAreas.resumeDownload(area)}
          />
        </>
      )}
      {state === 'complete' && (
        <Button
          isCompact
          variant="outline"
          label={t('offlineAreas.showOnMap')}
          onPress={() => openMap({ bounds: area.bounds })}
        />
      )}
    </Card>
  );
}
