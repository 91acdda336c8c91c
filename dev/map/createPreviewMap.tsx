import 'maplibre-gl/dist/maplibre-gl.css';

import type { FeatureCollection } from 'geojson';
import { Map as MapLibreMap, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapAdapter,
  type MapViewProps,
} from '~/adapters/map/types';

import { buildStyle } from './buildStyle';
import { PreviewMarker } from './PreviewMarker';

const HIT_RADIUS = 12;

function PreviewMapView(props: MapViewProps) {
  const { camera, sources, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const loadedData = useRef(new Map<string, FeatureCollection>());
  const [map, setMap] = useState<MapLibreMap>();
  const styleJson = JSON.stringify(buildStyle(props.backgroundColor, sources));

  const handleClick = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const features = target.queryRenderedFeatures([
      [x - HIT_RADIUS, y - HIT_RADIUS],
      [x + HIT_RADIUS, y + HIT_RADIUS],
    ]);
    for (const feature of features) {
      const onFeaturePress = sources.find(({ id }) => id === feature.source)?.onFeaturePress;
      if (onFeaturePress) return onFeaturePress(String(feature.properties.id));
    }
    props.onPress?.(lngLat.toArray());
  });
  const reportCamera = useEffectEvent((instance: MapLibreMap) =>
    props.onCameraChange({ center: instance.getCenter().toArray(), zoom: instance.getZoom() }),
  );
  const getCamera = useEffectEvent(() => camera);

  // A new style is rare (theme, set of sources), so it gets a new map.
  useEffect(() => {
    if (!containerRef.current) return;
    const instance = new MapLibreMap({
      container: containerRef.current,
      style: JSON.parse(styleJson),
      ...getCamera(),
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
    });
    instance.touchZoomRotate.disableRotation();
    instance.on('click', (event) => handleClick(event));
    instance.on('moveend', () => reportCamera(instance));
    instance.once('style.load', () => {
      loadedData.current.clear();
      // MapLibre ignores its first resize event, which can carry the container's measured size.
      instance.resize();
      setMap(instance);
    });
    // Screenshot scenes wait for this attribute.
    const container = containerRef.current;
    instance.on('dataloading', () => container.removeAttribute('data-map-idle'));
    instance.on('movestart', () => container.removeAttribute('data-map-idle'));
    instance.on('idle', () => container.setAttribute('data-map-idle', ''));
    return () => {
      setMap(undefined);
      instance.remove();
    };
  }, [styleJson, isInteractive]);

  useEffect(() => {
    if (!map?.style) return;
    for (const { id, data } of sources) {
      if (loadedData.current.get(id) === data) continue;
      loadedData.current.set(id, data);
      map.getSource<GeoJSONSource>(id)?.setData(data);
    }
  }, [map, sources]);

  useEffect(() => {
    map?.easeTo({ ...camera, duration: 400 });
  }, [map, camera]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      style={{ position: 'absolute', inset: 0, font: 'inherit', background: props.backgroundColor }}
    >
      {map &&
        props.markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

/** MapLibre draws the same sources and layers as Mapbox, without tiles. */
export function createPreviewMap(): MapAdapter {
  return { MapView: PreviewMapView, styleUrls: null };
}
