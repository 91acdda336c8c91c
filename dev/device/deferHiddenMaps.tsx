import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps } from 'react';

import type { Adapters } from '~/adapters/types';

/**
 * Starts a map only once its screen stays focused. The app opens on the Map tab, and without a GPU
 * that map costs seconds of CPU time in every scene that navigates straight away.
 */
export function deferHiddenMaps(adapters: Adapters): Adapters {
  const { MapView } = adapters.map;

  function DeferredMapView(props: ComponentProps<typeof MapView>) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [isStarted, setIsStarted] = useState(false);

    useEffect(() => {
      const timeout = setTimeout(() => navigation.isFocused() && setIsStarted(true));
      return () => clearTimeout(timeout);
    }, [navigation, isFocused]);

    return isStarted ? <MapView {...props} /> : null;
  }

  return { ...adapters, map: { ...adapters.map, MapView: DeferredMapView } };
}
