import { SignInScreen } from '~/features/auth/SignInScreen';
import { LanguageScreen } from '~/features/settings/LanguageScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';

/** The screens that open above the tabs, by route name. Each declares its own route parameters. */
export const stackScreens = {
  SignIn: SignInScreen,
  Language: LanguageScreen,
  Settings: SettingsScreen,
};
