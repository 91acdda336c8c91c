import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from './useAdapters';

/** Takes over Android's back button while the component is mounted and `isEnabled` is true. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { device } = useAdapters();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isEnabled) return device.interceptBackButton(() => handlePress());
  }, [device, isEnabled]);
}
