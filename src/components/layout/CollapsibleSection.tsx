import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = {
  title: string;
  /** The current value, shown while the section is collapsed. */
  summary?: string;
  icon?: IconName;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
  children: ReactNode;
};

export function CollapsibleSection({
  title,
  summary,
  icon,
  isExpanded,
  onToggle,
  children,
}: Props) {
  return (
    <View className="border-b border-divider bg-surface">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onToggle(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-inset"
      >
        {icon && <Icon name={icon} size={22} tone="muted" />}
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {!isExpanded && summary ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Pressable>
      {isExpanded && <View className="gap-4 px-4 pb-4 pt-1">{children}</View>}
    </View>
  );
}
