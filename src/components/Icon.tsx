import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { ColorName } from '~/theme/colors';
import { useTheme } from '~/theme/ThemeProvider';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: ColorName };

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'secondary' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
