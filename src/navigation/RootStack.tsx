import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { stackScreens } from './stackScreens';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  // Screens draw their own headers, in the app's fonts and under the status strip.
  screenOptions: { headerShown: false },
  // The one overlay host. It is inside the navigator so that a sheet's content can navigate.
  layout: ({ children }) => <BottomSheetModalProvider>{children}</BottomSheetModalProvider>,
  screens: { Tabs, ...stackScreens },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
