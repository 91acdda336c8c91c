import type { AppState } from './app-state/types';
import type { Camera } from './camera/types';
import type { Clock } from './clock/types';
import type { Connectivity } from './connectivity/types';
import type { SqlDatabase } from './database/types';
import type { DateTimePicker } from './date-time-picker/types';
import type { Device } from './device/types';
import type { Dialogs } from './dialogs/types';
import type { DocumentPicker } from './document-picker/types';
import type { Files } from './files/types';
import type { Http } from './http/types';
import type { Ids } from './ids/types';
import type { KeyValueStorage } from './key-value-storage/types';
import type { Links } from './links/types';
import type { Location } from './location/types';
import type { MapAdapter } from './map/types';
import type { Notifications } from './notifications/types';
import type { OfflinePacksAdapter } from './offline-packs/types';
import type { Photos } from './photos/types';
import type { Print } from './print/types';
import type { SecureStorage } from './secure-storage/types';
import type { Sharing } from './sharing/types';

/** Every platform capability that the app uses. An entry point creates them and passes them in. */
export interface Adapters {
  appState: AppState;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  database: SqlDatabase;
  dateTimePicker: DateTimePicker;
  device: Device;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: Files;
  http: Http;
  ids: Ids;
  keyValueStorage: KeyValueStorage;
  links: Links;
  location: Location;
  map: MapAdapter;
  notifications: Notifications;
  offlinePacks: OfflinePacksAdapter;
  photos: Photos;
  print: Print;
  secureStorage: SecureStorage;
  sharing: Sharing;
}
