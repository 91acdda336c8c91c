import * as ExpoLocation from 'expo-location';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import type { Location } from './types';

export function createNativeLocation(): Location {
  return {
    getPermission: () => ExpoLocation.getForegroundPermissionsAsync().then(toPermissionStatus),
    requestPermission: () =>
      ExpoLocation.requestForegroundPermissionsAsync().then(toPermissionStatus),
    isServiceEnabled: () => ExpoLocation.hasServicesEnabledAsync(),
    watchPosition(onFix, onError) {
      let isStopped = false;

      function reportFix({ coords, timestamp }: ExpoLocation.LocationObject): void {
        if (isStopped) return;
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          measuredAt: new Date(timestamp),
        });
      }

      function reportError(cause: unknown): void {
        if (!isStopped) onError(new Error(`watchPosition failed: ${String(cause)}`, { cause }));
      }

      const subscriptionPromise = ExpoLocation.watchPositionAsync(
        // Android's default is one fix per 50 m, so a person standing still would get no better one.
        { accuracy: ExpoLocation.Accuracy.High, distanceInterval: 0 },
        reportFix,
        reportError,
      ).catch(reportError);

      return () => {
        isStopped = true;
        void subscriptionPromise.then((subscription) => subscription?.remove());
      };
    },
  };
}
