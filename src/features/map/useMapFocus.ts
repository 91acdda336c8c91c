import { useEffect, useEffectEvent, useState } from 'react';

import { toBounds } from '~/lib/geoJson';
import type { Bounds } from '~/lib/mercator';

import { useArea } from './areas/useArea';
import type { MapFilters } from './filters/mapFilters';
import type { MapViewport } from './useMapViewport';
import type { MapFocus } from './useOpenMap';

/** India, with a margin in the north for the search field and the chips. */
export const COUNTRY_VIEW_BOUNDS: Bounds = [69.5, 6.5, 96, 42];

interface FocusState {
  filters: MapFilters;
  areaId?: string;
  isChoosingOfflineArea?: boolean;
}

/** What the map is narrowed to. New route params replace it and move the camera. */
export function useMapFocus(
  params: MapFocus | undefined,
  viewport: MapViewport,
  closeZoom: number,
) {
  const [focus, setFocus] = useState<FocusState>({ filters: {} });
  const updateFocus = (changes: Partial<FocusState>) =>
    setFocus((current) => ({ ...current, ...changes }));

  const [appliedParams, setAppliedParams] = useState<MapFocus>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    const { speciesId, areaId, lat, isChoosingOfflineArea } = params ?? {};
    updateFocus({ areaId, isChoosingOfflineArea });
    if (speciesId) updateFocus({ filters: { speciesId } });
    // A position is that of a record, which the previous filters could exclude.
    else if (lat !== undefined) updateFocus({ filters: {} });
  }

  const { data: area } = useArea(focus.areaId);

  const moveCamera = useEffectEvent(({ speciesId, lat, lng, bounds }: MapFocus) => {
    if (bounds) viewport.fitBounds(bounds);
    else if (lat !== undefined && lng !== undefined)
      viewport.moveTo({ center: [lng, lat], zoom: closeZoom });
    else if (speciesId) viewport.fitBounds(COUNTRY_VIEW_BOUNDS);
    else if (area) viewport.fitBounds(toBounds(area.bbox));
  });
  // An area that comes without bounds is fitted once it has loaded.
  const loadedAreaId = params?.bounds ? undefined : area?.id;
  useEffect(() => moveCamera(params ?? {}), [params, loadedAreaId]);

  return { ...focus, area, updateFocus };
}
