import Mapbox, { type MapState } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { toLngLat } from '~/lib/mercator';

import { MapboxLayer } from './MapboxLayer';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapMarker, type MapViewProps } from './types';

const CAMERA_ANIMATION_MS = 500;
const CAMERA_DEBOUNCE_MS = 150;
const HITBOX = { width: 24, height: 24 };
const ANCHORS = {
  center: { x: 0.5, y: 0.5 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 },
};

/** A style with no source, sprite or glyphs loads without a network. */
function buildLocalStyleJson(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  });
}

function renderMarker({ id, position, anchor, content, onDragEnd, onPress }: MapMarker) {
  if (!onDragEnd) {
    return (
      <Mapbox.MarkerView
        key={id}
        coordinate={position}
        anchor={ANCHORS[anchor]}
        allowOverlap
        pointerEvents="none"
      >
        {content}
      </Mapbox.MarkerView>
    );
  }
  return (
    <Mapbox.PointAnnotation
      key={id}
      id={id}
      coordinate={position}
      anchor={ANCHORS[anchor]}
      draggable
      onSelected={onPress}
      onDragEnd={(feature) => onDragEnd(toLngLat(feature.geometry.coordinates))}
    >
      {/* Android rasterises this child, which a flattened view would leave empty. */}
      <View collapsable={false}>{content}</View>
    </Mapbox.PointAnnotation>
  );
}

export function MapboxMapView(props: MapViewProps) {
  const { camera, styleUrl, sources, isInteractive, onCameraChange, onPress } = props;
  const [initialCamera] = useState(camera);
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<Mapbox.Camera>(null);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current?.setCamera({
      centerCoordinate: camera.center,
      zoomLevel: camera.zoom,
      animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    });
  }, [camera, initialCamera, isMotionReduced]);

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  // `onMapIdle` also waits for tiles, which may never arrive on a weak connection.
  function handleCameraChanged({ properties }: MapState) {
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(
      () => onCameraChange({ center: toLngLat(properties.center), zoom: properties.zoom }),
      CAMERA_DEBOUNCE_MS,
    );
  }

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      {...(styleUrl
        ? { styleURL: styleUrl }
        : { styleJSON: buildLocalStyleJson(props.backgroundColor) })}
      accessibilityLabel={props.accessibilityLabel}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms require both; the attribution control holds the telemetry opt-out.
      logoEnabled
      attributionEnabled
      logoPosition={{ bottom: props.bottomInset + 8, left: 8 }}
      attributionPosition={{ bottom: props.bottomInset + 8, left: 100 }}
      // On Android a texture view takes part in clipping, and the map keeps drags from a scroll view.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      onCameraChanged={handleCameraChanged}
      onPress={onPress && ((feature) => onPress(toLngLat(feature.geometry.coordinates)))}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate: initialCamera.center, zoomLevel: initialCamera.zoom }}
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
      />
      {sources.map(({ id, data, layers, onFeaturePress }) => (
        <Mapbox.ShapeSource
          key={id}
          id={id}
          shape={data}
          hitbox={HITBOX}
          onPress={
            onFeaturePress &&
            (({ features }) => onFeaturePress(String(features[0]?.properties?.id)))
          }
        >
          {layers.map((layer) => (
            <MapboxLayer key={layer.id} layer={layer} />
          ))}
        </Mapbox.ShapeSource>
      ))}
      {props.markers.map(renderMarker)}
    </Mapbox.MapView>
  );
}
