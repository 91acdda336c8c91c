import { createNativeLocation } from '~/adapters/location/createNativeLocation';
import type { Location } from '~/adapters/location/types';

/**
 * expo-location's web `watchPositionAsync` labels fixes with the browser's watch id instead of its
 * own, so they are lost once the two differ. The permission calls work unchanged.
 */
export function createPreviewLocation(): Location {
  return {
    ...createNativeLocation(),
    watchPosition(onFix, onError) {
      const watchId = navigator.geolocation.watchPosition(
        ({ coords }) =>
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            // An emulated position keeps the timestamp of the moment that it was set.
            measuredAt: new Date(),
          }),
        ({ message }) => onError(new Error(message)),
        { enableHighAccuracy: true },
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },
  };
}
