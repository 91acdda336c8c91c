import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASS_NAME = 'overflow-hidden rounded-2xl border border-outline bg-surface';

type Props = {
  children: ReactNode;
  /** Includes the padding: a card has none, so that photos and rows can reach its edge. */
  className?: string;
  onPress?: () => void;
  /** Replaces the card's text for screen readers. */
  label?: string;
};

export function Card({ children, className, onPress, label }: Props) {
  if (!onPress) return <View className={clsx(CARD_CLASS_NAME, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(CARD_CLASS_NAME, 'active:bg-inset', className)}
    >
      {children}
    </Pressable>
  );
}
