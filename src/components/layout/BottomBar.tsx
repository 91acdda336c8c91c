import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomSpacing } from './useBottomSpacing';

type Props = { children: ReactNode; className?: string };

/** A screen's last child, for its main action or search field. It rides above the keyboard. */
export function BottomBar({ children, className = 'gap-2 px-4 py-3' }: Props) {
  const { bottomInset, keyboardOffset } = useBottomSpacing();
  return (
    <KeyboardStickyView offset={{ opened: keyboardOffset }}>
      <View className="border-t border-outline bg-surface" style={{ paddingBottom: bottomInset }}>
        <View className={className}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
