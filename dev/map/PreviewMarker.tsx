import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '~/adapters/map/types';

export function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { anchor, content, onDragEnd } = marker;
  const [lng, lat] = marker.position;
  const isDraggable = onDragEnd !== undefined;

  const instance = useMemo(() => {
    const element = document.createElement('div');
    element.style.display = 'flex';
    if (!isDraggable) element.style.pointerEvents = 'none';
    return new Marker({ element, anchor, draggable: isDraggable }).setLngLat([0, 0]);
  }, [anchor, isDraggable]);

  const reportDragEnd = useEffectEvent(() => onDragEnd?.(instance.getLngLat().toArray()));
  const reportPress = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    marker.onPress?.();
  });

  useEffect(() => {
    instance.getElement().addEventListener('click', (event) => reportPress(event));
    const subscription = instance.addTo(map).on('dragend', () => reportDragEnd());
    // MapLibre names every marker "Map marker", which would hide its text.
    instance.getElement().removeAttribute('role');
    instance.getElement().removeAttribute('aria-label');
    return () => {
      subscription.unsubscribe();
      instance.remove();
    };
  }, [instance, map]);

  useEffect(() => {
    instance.setLngLat([lng, lat]);
  }, [instance, lng, lat]);

  return createPortal(content, instance.getElement());
}
