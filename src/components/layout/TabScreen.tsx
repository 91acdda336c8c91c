import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

type Props = {
  title: string;
  /** Outlined icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Chips or a search field within the header's white band. */
  toolbar?: ReactNode;
  children: ReactNode;
};

/** The root screen of a tab: a large title above the content. */
export function TabScreen({ title, actions, toolbar, children }: Props) {
  return (
    <View className="flex-1 bg-page">
      <View className="border-b border-outline bg-surface">
        <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
          <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
        {toolbar}
      </View>
      {children}
    </View>
  );
}
