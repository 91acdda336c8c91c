import { AnnotateScreen } from '~/features/annotations/AnnotateScreen';
import { AnnotationDetailScreen } from '~/features/annotations/AnnotationDetailScreen';
import { DrawAreaScreen } from '~/features/annotations/DrawAreaScreen';
import { SignInScreen } from '~/features/auth/SignInScreen';
import { ImportDetailScreen } from '~/features/imports/ImportDetailScreen';
import { ImportScreen } from '~/features/imports/ImportScreen';
import { MapListScreen } from '~/features/map/MapListScreen';
import { MapPlaceSearchScreen } from '~/features/map/MapPlaceSearchScreen';
import { CameraScreen } from '~/features/observations/CameraScreen';
import { ObservationDetailScreen } from '~/features/observations/ObservationDetailScreen';
import { ObservationFormScreen } from '~/features/observations/ObservationFormScreen';
import { PhotoViewerScreen } from '~/features/observations/PhotoViewerScreen';
import { PinPickerScreen } from '~/features/observations/PinPickerScreen';
import { OfflineAreasScreen } from '~/features/offline-areas/OfflineAreasScreen';
import { SyncQueueScreen } from '~/features/records/SyncQueueScreen';
import { AboutScreen } from '~/features/settings/AboutScreen';
import { DisplayNameScreen } from '~/features/settings/DisplayNameScreen';
import { LanguageScreen } from '~/features/settings/LanguageScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';
import { SpeciesDetailScreen } from '~/features/species/SpeciesDetailScreen';

/** The screens that open above the tabs, by route name. Each declares its own route parameters. */
export const stackScreens = {
  Annotate: AnnotateScreen,
  AnnotationDetail: AnnotationDetailScreen,
  DrawArea: DrawAreaScreen,
  SignIn: SignInScreen,
  ImportDetail: ImportDetailScreen,
  Import: ImportScreen,
  MapList: MapListScreen,
  MapPlaceSearch: MapPlaceSearchScreen,
  Camera: CameraScreen,
  ObservationDetail: ObservationDetailScreen,
  ObservationForm: ObservationFormScreen,
  PhotoViewer: PhotoViewerScreen,
  PinPicker: PinPickerScreen,
  OfflineAreas: OfflineAreasScreen,
  SyncQueue: SyncQueueScreen,
  About: AboutScreen,
  DisplayName: DisplayNameScreen,
  Language: LanguageScreen,
  Settings: SettingsScreen,
  SpeciesDetail: SpeciesDetailScreen,
};
