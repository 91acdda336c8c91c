import { View } from 'react-native';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { StatusTone } from '../tones';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ icon, title, message, tone = 'success', action }: Props) {
  return (
    <View className="grow items-center justify-center gap-1.5 px-8 py-10">
      <IconTile icon={icon} tone={tone} size={80} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-4 px-6" />}
    </View>
  );
}
