import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/Text';

import type { MapViewport } from '../useMapViewport';
import { getScale } from './grid';

const EDGE_MARGIN = 6;

type Props = { viewport: MapViewport; bottomInset: number };

export function ScaleBar({ viewport, bottomInset }: Props) {
  const { t } = useTranslation();
  const { distanceKm, widthFraction } = getScale(viewport.bounds);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute right-4 items-end"
      style={{ bottom: bottomInset + EDGE_MARGIN }}
    >
      <Text variant="caption" tone="secondary" isFixedSize>
        {t('annotations.kilometers', { value: distanceKm })}
      </Text>
      <View
        className="h-1.5 border-x border-b border-control"
        style={{ width: widthFraction * viewport.size.width }}
      />
    </View>
  );
}
