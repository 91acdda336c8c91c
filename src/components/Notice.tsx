import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

type Props = {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
  className?: string;
};

/** A tinted explanation, warning or error within a screen. An error is also announced. */
export function Notice({ message, title, tone = 'neutral', icon, children, className }: Props) {
  const { fillClassName, textTone } = STATUS_TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View className={clsx('flex-row gap-2.5 rounded-xl p-3', fillClassName, className)}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={textTone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="small" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="small" tone={tone === 'danger' ? 'danger' : 'secondary'}>
          {message}
        </Text>
        {children ? <View className="mt-1.5 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
