import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '~/components/overlays/SheetHost';

import { stackScreens } from './stackScreens';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  // Screens draw their own headers, in the app's fonts and under the status banner.
  screenOptions: { headerShown: false },
  // The host is inside the navigator so that a sheet's content can navigate.
  layout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screens: { Tabs, ...stackScreens },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This declaration types `useNavigation`.
  interface RootNavigator extends RootStackType {}
}
