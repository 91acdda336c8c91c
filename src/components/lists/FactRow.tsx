import { View } from 'react-native';

import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { Text } from '../Text';

/** A label and its value, side by side where they fit, within a Section or a sheet. */
export function FactRow({ label, value }: { label: string; value: string }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible className={isNarrow ? undefined : 'flex-row gap-3'}>
      <Text variant="small" tone="muted" className={isNarrow ? undefined : 'w-2/5'}>
        {label}
      </Text>
      <Text variant="small" className={isNarrow ? undefined : 'flex-1'}>
        {value}
      </Text>
    </View>
  );
}
