import type { Position } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapMarker, MapSource } from '~/adapters/map/types';
import { useMapColors } from '~/features/map/base/useMapColors';
import { BaseMap } from '~/features/map/BaseMap';
import { buildShapeLayers } from '~/features/map/layers/shapeLayers';
import type { MapViewport } from '~/features/map/useMapViewport';
import { toCollection, toFeature, toPoint, type Coordinates } from '~/lib/geoJson';
import { containsPosition, toLngLat } from '~/lib/mercator';

import { toOutline, type Drawing, type DrawingAction } from './drawing';

/** Handles are native views, so only this many are mounted. Zooming in reaches the others. */
const MAX_HANDLE_COUNT = 60;

type Props = {
  viewport: MapViewport;
  drawing: Drawing;
  userPosition: Coordinates | null;
  selectedIndex: number | null;
  bottomInset: number;
  onAction: (action: DrawingAction) => void;
  onSelect: (index: number) => void;
};

export function DrawingMap({
  viewport,
  drawing,
  userPosition,
  selectedIndex,
  bottomInset,
  onAction,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const colors = useMapColors();

  const sources = useMemo((): MapSource[] => {
    const outline = toOutline(drawing);
    const toPointFeature = (coordinates: Position) => toFeature({ type: 'Point', coordinates });
    const style = { color: colors.annotation, pointOutlineColor: colors.markerOutline };
    return [
      {
        id: 'user',
        data: toCollection(userPosition ? [toFeature(toPoint(userPosition))] : []),
        layers: buildShapeLayers('user', { ...style, color: colors.selection, pointRadius: 7 }),
      },
      {
        id: 'drawing',
        data: toCollection([
          ...(outline ? [toFeature(outline)] : []),
          ...drawing.vertices.map(toPointFeature),
        ]),
        layers: buildShapeLayers('drawing', { ...style, lineWidth: 3, pointRadius: 4 }),
      },
    ];
  }, [colors, drawing, userPosition]);

  const markers = drawing.vertices
    .map((vertex, index) => ({ position: toLngLat(vertex), index }))
    .filter(({ position }) => containsPosition(viewport.bounds, position))
    .slice(-MAX_HANDLE_COUNT)
    .map(({ position, index }): MapMarker => ({
      id: `vertex-${index}`,
      position,
      anchor: 'center',
      content: (
        <VertexHandle
          label={t('annotations.drawing.vertex', { number: index + 1 })}
          color={index === selectedIndex ? colors.pin : colors.annotation}
          outlineColor={colors.markerOutline}
        />
      ),
      onDragEnd: (nextPosition) => onAction({ type: 'move', index, position: nextPosition }),
      onPress: () => onSelect(index),
    }));

  return (
    <BaseMap
      viewport={viewport}
      accessibilityLabel={t(`annotations.drawing.hint.${drawing.shape}`)}
      sources={sources}
      markers={markers}
      bottomInset={bottomInset}
      onPress={(position) => onAction({ type: 'add', position })}
    />
  );
}

type HandleProps = { label: string; color: string; outlineColor: string };

function VertexHandle({ label, color, outlineColor }: HandleProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className="h-5 w-5 rounded-full border-[3px]"
        style={{ backgroundColor: color, borderColor: outlineColor }}
      />
    </View>
  );
}
