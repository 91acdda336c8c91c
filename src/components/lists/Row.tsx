import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorName } from '~/theme/colors';

import { Text } from '../Text';

export type RowContent = { label: string; description?: string; leading?: ReactNode };

type Props = RowContent &
  Omit<PressableProps, 'children'> & { labelTone?: ColorName; trailing?: ReactNode };

/** The layout that all settings-style rows share. Without `onPress` it is not a control. */
export function Row({ label, description, leading, trailing, labelTone, ...props }: Props) {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-divider px-4 py-2.5">
      {leading}
      <View className="flex-1">
        <Text tone={labelTone}>{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  if (!props.onPress) return <View className="bg-surface">{content}</View>;
  return (
    <Pressable role="button" className="bg-surface active:bg-inset" {...props}>
      {content}
    </Pressable>
  );
}
