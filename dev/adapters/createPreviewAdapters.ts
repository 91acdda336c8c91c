import { createNativeAppState } from '~/adapters/app-state/createNativeAppState';
import { createNativeCamera } from '~/adapters/camera/createNativeCamera';
import { createNativeClock } from '~/adapters/clock/createNativeClock';
import { createNativeConnectivity } from '~/adapters/connectivity/createNativeConnectivity';
import { createNativeDatabase } from '~/adapters/database/createNativeDatabase';
import { createNativeDevice } from '~/adapters/device/createNativeDevice';
import { createNativeDocumentPicker } from '~/adapters/document-picker/createNativeDocumentPicker';
import { createNativeIds } from '~/adapters/ids/createNativeIds';
import { createNativeKeyValueStorage } from '~/adapters/key-value-storage/createNativeKeyValueStorage';
import { createNativePhotos } from '~/adapters/photos/createNativePhotos';
import type { Adapters } from '~/adapters/types';

import { createPreviewMap } from '../map/createPreviewMap';
import { createPreviewOfflinePacks } from '../map/createPreviewOfflinePacks';
import { createPreviewDialogs } from './createPreviewDialogs';
import { createPreviewFiles } from './createPreviewFiles';
import { createPreviewHttp } from './createPreviewHttp';
import { createPreviewLocation } from './createPreviewLocation';
import { createPreviewNotifications } from './createPreviewNotifications';
import { createPreviewPrint } from './createPreviewPrint';
import { createPreviewSecureStorage } from './createPreviewSecureStorage';
import { createPreviewSharing } from './createPreviewSharing';
import { PreviewPickerDialog } from './PreviewPickerDialog';

/** The phone's adapters wherever their module runs in a browser, and stand-ins for the rest. */
export async function createPreviewAdapters(apiBaseUrl: string): Promise<Adapters> {
  const files = await createPreviewFiles();
  return {
    appState: createNativeAppState(),
    camera: createNativeCamera(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(apiBaseUrl),
    database: createNativeDatabase(),
    dateTimePicker: { PickerView: PreviewPickerDialog },
    // A browser has no system theme to override and no hardware back button.
    device: {
      ...createNativeDevice(),
      setColorScheme: () => {},
      interceptBackButton: () => () => {},
    },
    dialogs: createPreviewDialogs(),
    documentPicker: createNativeDocumentPicker(),
    files,
    http: createPreviewHttp(apiBaseUrl),
    ids: createNativeIds(),
    keyValueStorage: createNativeKeyValueStorage(),
    // No URL scheme leads to a browser page.
    links: { prefixes: [], consumePendingUrl: () => null, subscribe: () => () => {} },
    location: createPreviewLocation(),
    map: createPreviewMap(),
    notifications: createPreviewNotifications(),
    offlinePacks: createPreviewOfflinePacks(),
    photos: createNativePhotos(),
    print: createPreviewPrint(files),
    secureStorage: createPreviewSecureStorage(),
    sharing: createPreviewSharing(),
  };
}
