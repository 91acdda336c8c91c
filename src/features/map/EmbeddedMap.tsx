import { circle } from '@turf/circle';
import type { Geometry } from 'geojson';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker, MapSource } from '~/adapters/map/types';
import {
  getBoundsAround,
  getGeometryBounds,
  getObscuredCell,
  toCollection,
  toFeature,
  type Coordinates,
} from '~/lib/geoJson';
import { projectToScreen, type LngLat } from '~/lib/mercator';

import { useMapColors } from './base/useMapColors';
import { useStyleUrl } from './base/useStyleUrl';
import { BaseMap } from './BaseMap';
import { buildObscuredCellLayers, buildShapeLayers } from './layers/shapeLayers';
import { MapPin } from './MapPin';
import { INDIA_BOUNDS, useMapViewport, type CameraTarget } from './useMapViewport';

const PIN_ZOOM = 13;
/** The bundled map has nothing to show at street scale, so it shows the region instead. */
const BUNDLED_MAP_PIN_ZOOM = 5.5;
const OBSCURED_CONTEXT_DEGREES = 0.2;

interface EmbeddedMapProps {
  accessibilityLabel: string;
  height?: number;
  pin?: Coordinates | null;
  /** Draws a circle around the pin when positive. */
  accuracyM?: number;
  /** Draws the 0.1° cell around `pin` instead of a pin. */
  isObscured?: boolean;
  /** Makes the map interactive: a press or a drag moves the pin. */
  onPinChange?: (pin: Coordinates) => void;
  geometry?: Geometry | null;
  /** Selects the colour that the same layer has on the main map. */
  geometryKind?: 'range' | 'zone' | 'annotation';
  /** Makes a map without `onPinChange` a button. */
  onPress?: () => void;
}

/** A small map of one position or shape. The caller rounds its corners with `overflow-hidden`. */
export function EmbeddedMap({
  accessibilityLabel,
  height = 200,
  pin,
  accuracyM = 0,
  isObscured = false,
  onPinChange,
  geometry,
  geometryKind = 'range',
  onPress,
}: EmbeddedMapProps) {
  const colors = useMapColors();
  const [lat, lng] = [pin?.lat, pin?.lng];
  const hasTiles = useStyleUrl(pin ? [pin.lng, pin.lat] : null) !== null;

  const target = useMemo((): CameraTarget => {
    if (geometry) return getGeometryBounds(geometry);
    if (lat === undefined || lng === undefined) return INDIA_BOUNDS;
    if (isObscured)
      return getBoundsAround({ lat, lng }, OBSCURED_CONTEXT_DEGREES * (hasTiles ? 1 : 2));
    return { center: [lng, lat], zoom: hasTiles ? PIN_ZOOM : BUNDLED_MAP_PIN_ZOOM };
  }, [geometry, lat, lng, isObscured, hasTiles]);
  const viewport = useMapViewport(target, height);

  // The camera follows the content, except to a pin that the user has just placed on this map.
  const [placedPin, setPlacedPin] = useState<Coordinates>();
  const followTarget = useEffectEvent((nextTarget: CameraTarget) => {
    if (pin && pin.lat === placedPin?.lat && pin.lng === placedPin.lng) return;
    if (Array.isArray(nextTarget)) viewport.fitBounds(nextTarget);
    else viewport.moveTo(nextTarget);
  });
  useEffect(() => followTarget(target), [target]);

  const placePin =
    onPinChange &&
    ((position: LngLat) => {
      const nextPin = { lng: position[0], lat: position[1] };
      setPlacedPin(nextPin);
      onPinChange(nextPin);
    });

  const sources = useMemo((): MapSource[] => {
    const center = lat === undefined || lng === undefined ? null : { lat, lng };
    const hasCircle = center && !isObscured && accuracyM > 0;
    const pointOutlineColor = colors.markerOutline;
    return [
      {
        id: 'geometry',
        data: toCollection(geometry ? [toFeature(geometry)] : []),
        layers: buildShapeLayers('geometry', {
          color: colors[geometryKind],
          pointOutlineColor,
          fillOpacity: 0.28,
          lineWidth: geometryKind === 'range' ? 1 : 2,
        }),
      },
      {
        id: 'cell',
        data: toCollection(center && isObscured ? [toFeature(getObscuredCell(center))] : []),
        layers: buildObscuredCellLayers('cell', colors.pin),
      },
      {
        id: 'accuracy',
        data: toCollection(
          hasCircle ? [circle([center.lng, center.lat], accuracyM, { units: 'meters' })] : [],
        ),
        layers: buildShapeLayers('accuracy', {
          color: colors.selection,
          pointOutlineColor,
          lineWidth: 1,
        }),
      },
    ];
  }, [colors, geometry, geometryKind, lat, lng, isObscured, accuracyM]);

  const markers: MapMarker[] =
    pin && !isObscured
      ? [
          {
            id: 'pin',
            position: [pin.lng, pin.lat],
            anchor: 'bottom',
            content: <MapPin />,
            onDragEnd: placePin,
          },
        ]
      : [];
  const obstacles = markers.map(({ position }) => {
    const { x, y } = projectToScreen(position, viewport.camera, viewport.size);
    return { x: x - 14, y: y - 40, width: 28, height: 32 };
  });

  return (
    <View style={{ height }}>
      <BaseMap
        viewport={viewport}
        accessibilityLabel={accessibilityLabel}
        sources={sources}
        markers={markers}
        obstacles={obstacles}
        isInteractive={placePin !== undefined}
        onPress={placePin}
      />
      {onPress && !placePin && (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          style={styles.pressArea}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom strip stays free for the map provider's attribution control.
  pressArea: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 36 },
});
