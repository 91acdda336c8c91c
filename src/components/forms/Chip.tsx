import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { FLOATING_SHADOW } from '~/theme/colors';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts instead of selecting. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Marks a chip that opens a sheet instead of toggling. */
  trailingIcon?: IconName;
  /** For chips above a map. */
  isFloating?: boolean;
};

export function Chip(props: Props) {
  const { label, onPress, isSelected, count, icon, leading, trailingIcon, isFloating } = props;
  const { formatNumber } = useFormat();
  const tone = isSelected ? 'on-link' : 'secondary';
  const isToggle = isSelected !== undefined && !trailingIcon;
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        style={isFloating ? { boxShadow: FLOATING_SHADOW } : undefined}
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
          isSelected ? 'border-link bg-link' : 'border-pressed bg-surface',
        )}
      >
        {leading}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="small"
          tone={tone}
          weight={isSelected ? 'semibold' : 'regular'}
          className="shrink"
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" weight="semibold" tone={isSelected ? 'on-link' : 'muted'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}
