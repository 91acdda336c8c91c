import { SignInScreen } from '~/features/auth/SignInScreen';
import { CameraScreen } from '~/features/observations/CameraScreen';
import { PhotoViewerScreen } from '~/features/observations/PhotoViewerScreen';
import { PinPickerScreen } from '~/features/observations/PinPickerScreen';
import { SyncQueueScreen } from '~/features/records/SyncQueueScreen';
import { AboutScreen } from '~/features/settings/AboutScreen';
import { DisplayNameScreen } from '~/features/settings/DisplayNameScreen';
import { LanguageScreen } from '~/features/settings/LanguageScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';

/** The screens that open above the tabs, by route name. Each declares its own route parameters. */
export const stackScreens = {
  SignIn: SignInScreen,
  Camera: CameraScreen,
  PhotoViewer: PhotoViewerScreen,
  PinPicker: PinPickerScreen,
  SyncQueue: SyncQueueScreen,
  About: AboutScreen,
  DisplayName: DisplayNameScreen,
  Language: LanguageScreen,
  Settings: SettingsScreen,
};
