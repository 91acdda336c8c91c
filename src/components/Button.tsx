import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import type { ColorName } from '~/theme/colors';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-brand active:bg-brand-pressed', tone: 'on-brand' },
  tonal: { className: 'bg-brand-soft active:opacity-70', tone: 'brand' },
  outline: { className: 'border border-outline bg-surface active:bg-inset', tone: 'primary' },
  plain: { className: 'active:opacity-60', tone: 'brand' },
  link: { className: 'active:opacity-60', tone: 'link' },
  danger: { className: 'border border-outline bg-surface active:bg-inset', tone: 'danger' },
} satisfies Record<string, { className: string; tone: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows only `icon` in a narrow layout, to leave the row to a main button. */
  isCollapsible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isCollapsible = false,
  isLoading = false,
  isDisabled = false,
  className,
}: Props) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const isNarrow = useIsNarrowLayout();
  const hasIcon = !isNarrow || isCollapsible;
  const hasText = !isNarrow || !isCollapsible;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        // Tailwind's order would let this class override the caller's limit.
        !className?.includes('max-w-') && 'max-w-full',
        isCompact ? 'min-h-11 px-3' : 'min-h-12 px-4',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading && <Spinner tone={tone} />}
      {!isLoading && hasIcon && icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
      {hasText && (
        <Text
          variant={isCompact ? 'small' : 'body'}
          weight="semibold"
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
