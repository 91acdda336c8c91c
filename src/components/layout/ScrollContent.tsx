import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomSpacing } from './useBottomSpacing';

/** Keeps the focused field clear of a BottomBar that rides above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 104;

const END_PADDING = 24;

type Props = {
  children: ReactNode;
  className?: string;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, className, ref }: Props) {
  const { bottomInset } = useBottomSpacing();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      // A hardware keyboard can then scroll a screen that has no controls.
      tabIndex={0}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + END_PADDING }}
    >
      <View className={className}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
