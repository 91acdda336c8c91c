import { View } from 'react-native';

import { Text } from './Text';

/** A credit or counter that stays readable over any photo. */
export function PhotoCaption({ text, lineCount = 1 }: { text: string; lineCount?: number }) {
  return (
    <View className="max-w-full rounded-xl bg-scrim px-2.5 py-1">
      <Text variant="caption" tone="on-scrim" numberOfLines={lineCount}>
        {text}
      </Text>
    </View>
  );
}
