import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function StepFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="gap-1 px-5 pt-3" style={{ paddingBottom: bottom + 12 }}>
      {children}
    </View>
  );
}
