import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { useAdapters } from './useAdapters';

/** Takes over Android's back button while `isEnabled` is true and the component's screen is on top. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { device } = useAdapters();
  // Onboarding has no navigator, where `useNavigation` would throw.
  const navigation = useContext(NavigationContext);

  const handlePress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onPress();
    return true;
  });
  useEffect(() => {
    if (isEnabled) return device.interceptBackButton(() => handlePress());
  }, [device, isEnabled]);
}
