import { useEffect, useEffectEvent } from 'react';

import { useUserPosition } from '~/features/map/controls/useUserPosition';
import { useMapViewport } from '~/features/map/useMapViewport';
import { useAdapters } from '~/hooks/useAdapters';
import { getGeometryBounds } from '~/lib/geoJson';
import type { MapCamera } from '~/lib/mercator';

import type { DrawnGeometry } from './drawing';

const LOCATED_ZOOM = 13;

/** Opens on `geometry`, else on `initialCamera`, else on the user's position without a prompt. */
export function useDrawingViewport(
  geometry: DrawnGeometry | null,
  startsAtUserPosition: boolean,
  initialCamera?: MapCamera,
) {
  const { location } = useAdapters();
  const viewport = useMapViewport(geometry ? getGeometryBounds(geometry) : initialCamera);
  const { position: userPosition, tracking } = useUserPosition(({ lat, lng }) =>
    viewport.moveTo({ center: [lng, lat], zoom: LOCATED_ZOOM }),
  );

  const locateIfPermitted = useEffectEvent(async () => {
    if (geometry || initialCamera || !startsAtUserPosition) return;
    if ((await location.getPermission()) === 'granted') tracking.start();
  });
  useEffect(() => void locateIfPermitted(), []);

  return { viewport, userPosition, tracking };
}
