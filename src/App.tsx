import '../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import type { Adapters } from '~/adapters/types';
import { AppRoot } from '~/shell/AppRoot';
import { StartupFailure } from '~/shell/StartupFailure';
import { useAppRuntime } from '~/shell/useAppRuntime';
import { FONTS } from '~/theme/fonts';

/** The splash screen stays up while this renders nothing. */
export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const startup = useAppRuntime(adapters);

  if (!areFontsLoaded && !fontError) return null;
  if (startup.status === 'failed') return <StartupFailure adapters={adapters} {...startup} />;
  return startup.status === 'ready' ? <AppRoot runtime={startup.runtime} /> : null;
}
