import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

type Props = { title?: string; note?: string; children: ReactNode };

/** Full-width rows under an optional caption. */
export function RowGroup({ title, note, children }: Props) {
  return (
    <View className="mt-6 gap-2">
      {title !== undefined && (
        <Text role="heading" variant="small" weight="semibold" tone="muted" className="px-4">
          {title}
        </Text>
      )}
      <View className="border-t border-divider">{children}</View>
      {note !== undefined && (
        <Text variant="caption" tone="muted" className="px-4">
          {note}
        </Text>
      )}
    </View>
  );
}
