import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { FLOATING_SHADOW, type ColorName } from '~/theme/colors';

import { Icon, type IconName } from './Icon';

const VARIANT_CLASS_NAMES = {
  plain: 'active:bg-inset',
  filled: 'bg-inset active:bg-pressed',
  outline: 'border border-outline bg-surface active:bg-inset',
  floating: 'border border-outline bg-surface active:bg-inset',
  scrim: 'bg-scrim active:opacity-70',
};

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  tone?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'scrim' ? 'on-scrim' : 'secondary',
  isDisabled = false,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? { boxShadow: FLOATING_SHADOW } : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANT_CLASS_NAMES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
