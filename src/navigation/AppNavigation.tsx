import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushes } from '~/features/alerts/push/usePushes';
import { SyncStatusBanner } from '~/features/records/SyncStatusBanner';
import { useTheme } from '~/theme/ThemeProvider';

import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

/** Owns the top inset and the status strip, so that no screen has to. */
export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [readyNavigator, setReadyNavigator] = useState<typeof navigationRef.current>(null);
  usePushes(readyNavigator);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors],
  );

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top }}>
      <SyncStatusBanner onPress={() => navigationRef.navigate('SyncQueue')} />
      <Navigation
        ref={navigationRef}
        theme={theme}
        onReady={() => setReadyNavigator(navigationRef.current)}
      />
    </View>
  );
}
