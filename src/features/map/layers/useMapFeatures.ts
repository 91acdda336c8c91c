import { useSpeciesRange } from '~/features/species/useSpeciesRange';

import type { MapExtent } from '../useMapViewport';
import { useAnnotationLayer } from './useAnnotationLayer';
import { useAreaLayer } from './useAreaLayer';
import type { LayerSwitches } from './useLayerSwitches';
import { useObisLayer } from './useObisLayer';

/** Districts orient the user between the scale of states and that of villages. */
const DISTRICT_MIN_ZOOM = 6;

export type MapFeatures = ReturnType<typeof useMapFeatures>;

/** The data of every layer but the observations. A layer that is off is empty and makes no request. */
export function useMapFeatures(extent: MapExtent, switches: LayerSwitches, speciesId = '') {
  const zones = useAreaLayer('zone', extent, switches.zones);
  const habitats = useAreaLayer('habitat', extent, switches.habitats);
  const districts = useAreaLayer('district', extent, extent.camera.zoom >= DISTRICT_MIN_ZOOM);
  const annotations = useAnnotationLayer(extent, switches.annotations);
  const obis = useObisLayer(extent, switches.obis);
  const showsRange = switches.range && speciesId !== '';
  const rangeQuery = useSpeciesRange(showsRange ? speciesId : undefined);

  return {
    zones: zones.areas,
    habitats: habitats.areas,
    districts: districts.areas,
    annotations,
    obisSample: obis.sample,
    speciesId,
    range: showsRange ? rangeQuery.data : undefined,
    hasFailed: zones.hasFailed || habitats.hasFailed || (showsRange && rangeQuery.isLoadingError),
    hasObisFailed: obis.hasFailed,
  };
}
