import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

/** Stacks a sheet and its backdrop above the sync status banner, whose `zIndex` is 10. */
export const SHEET_LAYER_STYLE = { zIndex: 20 };

// The library's own parts carry English accessibility labels.

/** Screen readers skip it, because every sheet has a close button. */
export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <View
      aria-hidden
      pointerEvents="box-none"
      className="absolute inset-0"
      style={SHEET_LAYER_STYLE}
    >
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-3xl border-t border-outline bg-surface" />;
}

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-12 rounded-full bg-pressed" />
    </View>
  );
}
