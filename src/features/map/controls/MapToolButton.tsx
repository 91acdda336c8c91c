import { Pressable } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { FLOATING_SHADOW } from '~/theme/colors';

export interface MapTool {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function MapToolButton({ label, icon, onPress }: MapTool) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 rounded-full border border-outline bg-surface py-1 pl-4 pr-3 active:bg-inset"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Text variant="small" weight="semibold" className="shrink">
        {label}
      </Text>
      <Icon name={icon} tone="brand" />
    </Pressable>
  );
}
