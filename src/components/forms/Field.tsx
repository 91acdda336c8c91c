import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';

import { Icon } from '../Icon';
import { Text } from '../Text';

export type FieldProps = { label?: string; hint?: string; error?: string; className?: string };

/** A control with its label above and its hint or error below. The error is also announced. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children?: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      {label !== undefined && (
        <Text variant="small" weight="semibold" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} tone="danger" />
          <Text variant="small" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
