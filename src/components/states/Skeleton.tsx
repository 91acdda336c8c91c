import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are `bg-pressed` blocks in the shape of the coming content. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <View className="h-14 w-14 rounded-xl bg-pressed" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-3/5 rounded-full bg-pressed" />
            <View className="h-3 w-2/5 rounded-full bg-pressed" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function SkeletonDocument() {
  return (
    <Skeleton>
      <View className="gap-3 p-4">
        <View className="mb-2 h-48 rounded-2xl bg-pressed" />
        <View className="h-5 w-3/5 rounded-full bg-pressed" />
        <View className="h-3.5 rounded-full bg-pressed" />
        <View className="h-3.5 w-4/5 rounded-full bg-pressed" />
        <View className="mt-2 h-32 rounded-2xl bg-pressed" />
      </View>
    </Skeleton>
  );
}
