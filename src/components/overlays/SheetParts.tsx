import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// The library's own parts carry English accessibility labels.

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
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
