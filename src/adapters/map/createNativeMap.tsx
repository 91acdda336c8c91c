import { useEffect, useState } from 'react';

import { FallbackMapView } from './FallbackMapView';
import { getStyleUrls, setAccessToken, type MapboxConfig } from './mapboxConfig';
import { MapboxMapView } from './MapboxMapView';
import type { MapAdapter, MapViewProps } from './types';

export function createNativeMap(config: MapboxConfig): MapAdapter {
  const tokenResult = setAccessToken(config).catch(() => false);

  function MapView(props: MapViewProps) {
    const [hasToken, setHasToken] = useState<boolean>();
    useEffect(() => {
      void tokenResult.then(setHasToken);
    }, []);

    if (hasToken === undefined) return null;
    return hasToken ? <MapboxMapView {...props} /> : <FallbackMapView {...props} />;
  }

  return { MapView, styleUrls: getStyleUrls(config) };
}
