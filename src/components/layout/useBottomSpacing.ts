import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type BottomSpacing = {
  /** The padding that keeps content clear of the system's navigation bar; 0 above the tab bar. */
  bottomInset: number;
  /** The height of whatever lies under the content and is covered by the keyboard. */
  keyboardOffset: number;
};

export function useBottomSpacing(): BottomSpacing {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight === undefined
    ? { bottomInset: bottom, keyboardOffset: bottom }
    : { bottomInset: 0, keyboardOffset: tabBarHeight };
}
