import Mapbox from '@rnmapbox/maps';

import { GEOMETRY_FILTERS } from './geometryFilters';
import type { MapLayer } from './types';

interface MapboxLayerProps {
  layer: MapLayer;
  /** `ShapeSource` passes this to its children. */
  sourceID?: string;
}

export function MapboxLayer({ layer, sourceID }: MapboxLayerProps) {
  const commonProps = {
    id: layer.id,
    sourceID,
    filter: GEOMETRY_FILTERS[layer.type],
    minZoomLevel: layer.minZoom,
    maxZoomLevel: layer.maxZoom,
  };
  switch (layer.type) {
    case 'fill':
      return <Mapbox.FillLayer {...commonProps} style={layer.paint} />;
    case 'line':
      return <Mapbox.LineLayer {...commonProps} style={{ ...layer.paint, lineJoin: 'round' }} />;
    case 'circle':
      return <Mapbox.CircleLayer {...commonProps} style={layer.paint} />;
  }
}
