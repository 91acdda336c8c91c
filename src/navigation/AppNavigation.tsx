import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushes } from '~/features/alerts/push/usePushes';
import { SyncStatusBanner } from '~/features/records/SyncStatusBanner';
import { useAdapters } from '~/hooks/useAdapters';
import { useTheme } from '~/theme/ThemeProvider';

import { createLinkingOptions } from './createLinkingOptions';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const RootNavigator = RootStack.getComponent();

/** Owns the top inset and the sync status banner, so that no screen has to. */
export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { links } = useAdapters();
  const linking = useMemo(() => createLinkingOptions(links), [links]);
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

  // `collapsable={false}` forms a stacking context, so no `zIndex` inside it rises above a toast.
  return (
    <View collapsable={false} className="flex-1 bg-surface" style={{ paddingTop: top }}>
      <SyncStatusBanner onPress={() => navigationRef.navigate('SyncQueue')} />
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        onReady={() => setReadyNavigator(navigationRef.current)}
      >
        <RootNavigator />
      </NavigationContainer>
    </View>
  );
}
