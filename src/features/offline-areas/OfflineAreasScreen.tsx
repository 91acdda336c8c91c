import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { ProgressBar } from '~/components/ProgressBar';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { Text } from '~/components/Text';
import type { OfflineArea } from '~/db/offlineAreas';
import { useOpenMap } from '~/features/map/useOpenMap';
import { useFormatSize } from '~/hooks/useFormatSize';
import { getTotalBytes, MAX_TOTAL_BYTES } from '~/services/offline-areas/downloadLimits';

import { OfflineAreaCard } from './OfflineAreaCard';
import { useOfflineAreas } from './useOfflineAreas';

function OfflineAreaList({ areas }: { areas: OfflineArea[] }) {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const openMap = useOpenMap();
  const addAction = {
    label: t('offlineAreas.add'),
    icon: 'cloud-download-outline' as const,
    onPress: () => openMap({ isChoosingOfflineArea: true }),
  };

  if (areas.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('offlineAreas.emptyTitle')}
        message={t('offlineAreas.emptyMessage')}
        action={addAction}
      />
    );
  }

  const totalBytes = getTotalBytes(areas);
  const storageUse = t('offlineAreas.storageUse', {
    used: formatSize(totalBytes),
    limit: formatSize(MAX_TOTAL_BYTES),
  });
  return (
    <>
      <View className="gap-2 border-b border-outline bg-surface p-4">
        <Text weight="semibold">{storageUse}</Text>
        <ProgressBar fraction={totalBytes / MAX_TOTAL_BYTES} label={storageUse} />
      </View>
      <List
        hasCards
        data={areas}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OfflineAreaCard area={item} />}
      />
      <BottomBar>
        <Button {...addAction} />
      </BottomBar>
    </>
  );
}

export function OfflineAreasScreen() {
  const { t } = useTranslation();
  const query = useOfflineAreas();
  return (
    <Screen title={t('offlineAreas.title')}>
      <QueryContent query={query}>{(areas) => <OfflineAreaList areas={areas} />}</QueryContent>
    </Screen>
  );
}
