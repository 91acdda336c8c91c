import { View } from 'react-native';

import { Text } from '../Text';

/** A label and its value, side by side, within a Section or a sheet. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row gap-3">
      <Text variant="small" tone="muted" className="w-2/5">
        {label}
      </Text>
      <Text variant="small" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
