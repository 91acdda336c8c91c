import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

type Props = {
  title?: string;
  /** A small note under the content, such as a method or a credit. */
  note?: string;
  children: ReactNode;
  className?: string;
};

/** A full-width white band of a detail screen, form or report. */
export function Section({ title, note, children, className }: Props) {
  return (
    <View className={clsx('mt-3 gap-3 border-y border-divider bg-surface p-4', className)}>
      {title !== undefined && (
        <Text role="heading" weight="semibold">
          {title}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
