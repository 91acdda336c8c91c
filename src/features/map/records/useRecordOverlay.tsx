import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MARKER_COUNT, type MapMarker } from '~/adapters/map/types';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { containsPosition, projectToScreen } from '~/lib/mercator';
import { MAP_COLORS } from '~/theme/mapColors';
import { useTheme } from '~/theme/ThemeProvider';
import { FONT_SIZES } from '~/theme/typography';

import type { MapViewport } from '../useMapViewport';
import { getMarkRadius, type RecordMark } from './clusterMarks';
import { buildRecordSources, getClusterColors, getMarkId } from './recordSources';

/** Leaves some markers for place names. */
const MAX_COUNT_LABELS = MAX_MARKER_COUNT - 10;

/** What `BaseMap` needs to draw the marks: circles and cells, their counts, and their screen boxes. */
export function useRecordOverlay(
  marks: Record<'sent' | 'unsent', RecordMark[]>,
  { camera, size, bounds }: MapViewport,
  onMarkPress: (mark: RecordMark) => void,
) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { formatNumber } = useFormat();
  const colors = MAP_COLORS[scheme];
  const sources = useMemo(() => buildRecordSources(marks, { scheme, t }), [marks, scheme, t]);
  const allMarks = [...marks.unsent, ...marks.sent];
  const visibleMarks = allMarks.filter(({ lng, lat }) => containsPosition(bounds, [lng, lat]));

  function onFeaturePress(featureId: string) {
    const mark = allMarks.find((candidate) => getMarkId(candidate) === featureId);
    if (mark) onMarkPress(mark);
  }

  function toCountMarker(mark: RecordMark): MapMarker {
    const isUnsent = marks.unsent.includes(mark);
    // The text keeps one size, because its circle does.
    const style = {
      color: isUnsent ? colors.cityLabel : getClusterColors(mark.count, colors).text,
      fontSize: FONT_SIZES.caption,
    };
    return {
      id: `${isUnsent ? 'unsent' : 'sent'}-${getMarkId(mark)}`,
      position: [mark.lng, mark.lat],
      anchor: 'center',
      content: (
        <Text variant="caption" weight="semibold" allowFontScaling={false} style={style}>
          {formatNumber(mark.count)}
        </Text>
      ),
    };
  }

  return {
    sources: sources.map((source) => ({ ...source, onFeaturePress })),
    markers: visibleMarks
      .filter(({ count }) => count > 1)
      .slice(0, MAX_COUNT_LABELS)
      .map(toCountMarker),
    obstacles: visibleMarks.map(({ lng, lat, count }) => {
      const { x, y } = projectToScreen([lng, lat], camera, size);
      const radius = getMarkRadius(count);
      return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    }),
  };
}
