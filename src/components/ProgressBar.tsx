import clamp from 'lodash/clamp';
import { View } from 'react-native';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
};

export function ProgressBar({ fraction, label }: Props) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-pressed"
    >
      <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
