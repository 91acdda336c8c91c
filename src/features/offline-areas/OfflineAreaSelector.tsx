import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { useAreaText } from '~/features/map/areas/useAreaText';
import type { MapViewport } from '~/features/map/useMapViewport';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useBackButton } from '~/hooks/useBackButton';
import { useErrorToast } from '~/hooks/useErrorToast';
import { useFormatSize } from '~/hooks/useFormatSize';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { unprojectFromScreen, type Bounds } from '~/lib/mercator';
import { estimateDownload } from '~/services/offline-areas/downloadLimits';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';
import { FLOATING_SHADOW } from '~/theme/colors';
import { FRAME_SCRIM } from '~/theme/mapColors';

import { useOfflineAreas } from './useOfflineAreas';

const FRAME_MARGIN = 24;
const MIN_FRAME_SIDE = 120;
/** The height that the panels above and below the frame take, with large text. */
const PANEL_CLEARANCE = 160;
const NAME_LOOKUP_TIMEOUT_MS = 5000;

/** A square in the middle of the map. */
function getFrame({ camera, size }: MapViewport) {
  const side = Math.max(
    MIN_FRAME_SIDE,
    Math.min(size.width - 2 * FRAME_MARGIN, size.height - 2 * PANEL_CLEARANCE),
  );
  const [left, top] = [(size.width - side) / 2, (size.height - side) / 2];
  const [west, north] = unprojectFromScreen({ x: left, y: top }, camera, size);
  const [east, south] = unprojectFromScreen({ x: left + side, y: top + side }, camera, size);
  const bounds: Bounds = [west, south, east, north];
  return { bounds, style: { left, top, width: side, height: side } };
}

/** Overlays the map while the user selects an area, and starts its download. */
export function OfflineAreaSelector({
  viewport,
  onClose,
}: {
  viewport: MapViewport;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { api, offlineAreas } = useServices();
  const { getAreaName } = useAreaText();
  const formatSize = useFormatSize();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { data: areas = [] } = useOfflineAreas();
  const [isStarting, setIsStarting] = useState(false);
  useBackButton(onClose);

  const frame = getFrame(viewport);
  const estimate = estimateDownload(frame.bounds, areas);
  const status = isOnline ? estimate.status : 'needsSignal';
  const canDownload = status === 'fits';
  const statusText = canDownload
    ? t('offlineAreas.estimate', { size: formatSize(estimate.sizeBytes) })
    : t(`offlineAreas.${status}`);
  useAnnouncement(statusText);

  async function findAreaName(): Promise<string> {
    const [lng, lat] = viewport.camera.center;
    const result = await api
      .request((client) => client.GET('/areas/at-point', { params: { query: { lat, lng } } }), {
        timeoutMs: NAME_LOOKUP_TIMEOUT_MS,
      })
      .catch(() => undefined);
    const findAreaOfKind = (kind: string) => result?.items.find((area) => area.kind === kind);
    const area = findAreaOfKind('zone') ?? findAreaOfKind('district');
    return area
      ? getAreaName(area)
      : t('offlineAreas.unnamed', { coordinates: `${lat.toFixed(2)}, ${lng.toFixed(2)}` });
  }

  async function startDownload() {
    setIsStarting(true);
    try {
      await offlineAreas.startDownload(await findAreaName(), frame.bounds);
      onClose();
    } catch (error) {
      setIsStarting(false);
      showError(error);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 justify-between overflow-hidden px-4 pb-10 pt-3"
    >
      <View
        pointerEvents="none"
        className={clsx(
          'absolute rounded-2xl border-[3px]',
          canDownload ? 'border-brand' : 'border-warning',
        )}
        style={[frame.style, { boxShadow: FRAME_SCRIM }]}
      />
      <View
        className="rounded-2xl border border-outline bg-surface px-4 py-3"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {!isNarrow && (
          <Text role="heading" weight="semibold">
            {t('offlineAreas.download')}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {t('offlineAreas.frameHint')}
        </Text>
      </View>
      <View
        className="gap-2 rounded-2xl border border-outline bg-surface p-3"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Text
          variant={canDownload ? 'body' : 'small'}
          weight="semibold"
          tone={canDownload ? 'primary' : 'warning'}
          className="text-center"
        >
          {statusText}
        </Text>
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="outline"
            label={t('common.cancel')}
            className="flex-1"
            onPress={onClose}
          />
          <Button
            isCompact
            label={t('offlineAreas.start')}
            className="flex-1"
            isDisabled={!canDownload}
            isLoading={isStarting}
            onPress={startDownload}
          />
        </View>
      </View>
    </View>
  );
}
