import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapter, MapSource, MapViewProps } from '~/adapters/map/types';
import type { MapCamera } from '~/lib/mercator';

export const FAKE_STYLE_URLS = {
  light: 'mapbox://styles/example/light',
  dark: 'mapbox://styles/example/dark',
};

/** Puts values on a host view, where a test reads them from `props` or calls them with `fireEvent`. */
function DataView(props: ComponentProps<typeof View> & Record<string, unknown>) {
  return <View {...props} />;
}

function FakeSource({ source, zoom }: { source: MapSource; zoom: number }) {
  const { id, data, layers, onFeaturePress } = source;
  const isVisible = layers.some(
    ({ minZoom = 0, maxZoom = Infinity }) => zoom >= minZoom && zoom < maxZoom,
  );
  return (
    <DataView testID={`map-source-${id}`} features={data.features}>
      {isVisible &&
        onFeaturePress &&
        data.features.map(({ properties, geometry }) => (
          <Pressable
            key={properties?.id}
            role="button"
            accessibilityLabel={properties?.label}
            accessibilityValue={{ text: JSON.stringify(geometry) }}
            testID={`map-feature-${properties?.id}`}
            onPress={() => onFeaturePress(properties?.id)}
          />
        ))}
    </DataView>
  );
}

/**
 * Renders no tiles. Each pressable feature is a button named by its `label`, with its geometry as
 * its accessibility value. Tests drive it with:
 * - `fireEvent(getByTestId('map-view'), 'cameraChange', { center, zoom })`
 * - `fireEvent(getByTestId('map-view'), 'mapPress', [lng, lat])`
 * - `fireEvent(getByTestId('map-marker-pin'), 'dragEnd', [lng, lat])`
 */
function FakeMapView({ camera, sources, markers, ...props }: MapViewProps) {
  const [panned, setPanned] = useState({ from: camera, zoom: camera.zoom });
  const zoom = panned.from === camera ? panned.zoom : camera.zoom;
  const reportCamera = useEffectEvent(props.onCameraChange);
  useEffect(() => reportCamera(camera), [camera]);

  return (
    <DataView
      testID="map-view"
      accessibilityLabel={props.accessibilityLabel}
      camera={camera}
      styleUrl={props.styleUrl}
      onCameraChange={(nextCamera: MapCamera) => {
        setPanned({ from: camera, zoom: nextCamera.zoom });
        props.onCameraChange(nextCamera);
      }}
      onMapPress={props.onPress}
    >
      {sources.map((source) => (
        <FakeSource key={source.id} source={source} zoom={zoom} />
      ))}
      {markers.map(({ id, position, content, onDragEnd, onPress }) => (
        <DataView
          key={id}
          testID={`map-marker-${id}`}
          position={position}
          onDragEnd={onDragEnd}
          onPress={onPress}
        >
          {content}
        </DataView>
      ))}
    </DataView>
  );
}

export function createFakeMap(): MapAdapter {
  return { MapView: FakeMapView, styleUrls: FAKE_STYLE_URLS };
}
