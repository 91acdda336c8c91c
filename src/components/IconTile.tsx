import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { STATUS_TONES, type StatusTone } from './tones';

type Props = { icon: IconName; tone?: StatusTone; size?: number };

/** An icon on a tinted square: the picture of a row or card that has no photo. */
export function IconTile({ icon, tone = 'success', size = 44 }: Props) {
  const { fillClassName, textTone } = STATUS_TONES[tone];
  return (
    <View
      className={clsx('items-center justify-center', fillClassName)}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon name={icon} size={size / 2} tone={textTone} />
    </View>
  );
}
