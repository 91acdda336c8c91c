import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';

type Props = { label: string; tone?: StatusTone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { fillClassName, textTone } = STATUS_TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-1.5 py-0.5',
        fillClassName,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={textTone} />}
      <Text variant="caption" weight="semibold" tone={textTone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
