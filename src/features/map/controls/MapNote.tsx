import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { FLOATING_SHADOW } from '~/theme/colors';

interface MapNoteProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
  onPress?: () => void;
}

/** One line about what the map shows or cannot show. */
export function MapNote({ icon, message, isWarning = false, onPress }: MapNoteProps) {
  const tone = isWarning ? 'warning' : 'secondary';
  useAnnouncement(isWarning ? message : undefined);
  const content = (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-2xl border border-outline py-1.5 pl-2.5 pr-3',
        isWarning ? 'bg-warning-soft' : 'bg-surface',
      )}
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      className="min-h-11 justify-center active:opacity-70"
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}
