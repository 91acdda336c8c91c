import { View } from 'react-native';

import { Text } from '~/components/Text';
import { FLOATING_SHADOW } from '~/theme/colors';

/** An instruction that floats above a map and lets touches through. */
export function MapHint({ text }: { text: string }) {
  return (
    <View
      pointerEvents="none"
      className="min-h-11 shrink justify-center rounded-3xl border border-outline bg-surface px-4 py-1.5"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Text variant="small" tone="secondary">
        {text}
      </Text>
    </View>
  );
}
