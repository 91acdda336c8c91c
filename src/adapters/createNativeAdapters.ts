import { createNativeAppState } from './app-state/createNativeAppState';
import { createNativeCamera } from './camera/createNativeCamera';
import { createNativeClock } from './clock/createNativeClock';
import { createNativeConnectivity } from './connectivity/createNativeConnectivity';
import { createNativeDatabase } from './database/createNativeDatabase';
import { createNativeDateTimePicker } from './date-time-picker/createNativeDateTimePicker';
import { createNativeDevice } from './device/createNativeDevice';
import { createNativeDialogs } from './dialogs/createNativeDialogs';
import { createNativeDocumentPicker } from './document-picker/createNativeDocumentPicker';
import { createNativeFiles } from './files/createNativeFiles';
import { createNativeHttp } from './http/createNativeHttp';
import { createNativeIds } from './ids/createNativeIds';
import { createNativeKeyValueStorage } from './key-value-storage/createNativeKeyValueStorage';
import { createNativeLinks } from './links/createNativeLinks';
import { createNativeLocation } from './location/createNativeLocation';
import { createNativeMap } from './map/createNativeMap';
import type { MapboxConfig } from './map/mapboxConfig';
import { createNativeNotifications } from './notifications/createNativeNotifications';
import { createNativeOfflinePacks } from './offline-packs/createNativeOfflinePacks';
import { createNativePhotos } from './photos/createNativePhotos';
import { createNativePrint } from './print/createNativePrint';
import { createNativeSecureStorage } from './secure-storage/createNativeSecureStorage';
import { createNativeSharing } from './sharing/createNativeSharing';
import type { Adapters } from './types';

interface NativeAdapterConfig {
  apiBaseUrl: string;
  mapbox: MapboxConfig;
}

export function createNativeAdapters({ apiBaseUrl, mapbox }: NativeAdapterConfig): Adapters {
  return {
    appState: createNativeAppState(),
    camera: createNativeCamera(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(apiBaseUrl),
    database: createNativeDatabase(),
    dateTimePicker: createNativeDateTimePicker(),
    device: createNativeDevice(),
    dialogs: createNativeDialogs(),
    documentPicker: createNativeDocumentPicker(),
    files: createNativeFiles(),
    http: createNativeHttp(apiBaseUrl),
    ids: createNativeIds(),
    keyValueStorage: createNativeKeyValueStorage(),
    links: createNativeLinks(),
    location: createNativeLocation(),
    map: createNativeMap(mapbox),
    notifications: createNativeNotifications(),
    offlinePacks: createNativeOfflinePacks(mapbox),
    photos: createNativePhotos(),
    print: createNativePrint(),
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
  };
}
