import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '~/components/CountBadge';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useUnreadAlertCount } from '~/features/alerts/useUnreadAlertCount';
import { useAdapters } from '~/hooks/useAdapters';

import { CreateButton } from './CreateButton';

const TAB_ICONS = {
  Menu: { idle: 'menu-outline', selected: 'menu' },
  Map: { idle: 'map-outline', selected: 'map' },
  Records: { idle: 'albums-outline', selected: 'albums' },
  SpeciesList: { idle: 'leaf-outline', selected: 'leaf' },
} as const;

/** Five slots. The height follows the labels' font size and the system's navigation bar. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadAlertCount = useUnreadAlertCount();

  const renderTab = (name: keyof typeof TAB_ICONS, newItemCount = 0) => {
    const isSelected = state.routes[state.index]?.name === name;
    const tone = isSelected ? 'brand' : 'muted';
    return (
      <Pressable
        role="button"
        accessibilityState={{ selected: isSelected }}
        onPress={() => {
          device.playHaptic('selection');
          navigation.navigate(name);
        }}
        className="flex-1 items-center pb-1 pt-1.5 active:opacity-60"
      >
        <View
          className={clsx(
            'h-8 w-14 items-center justify-center rounded-full',
            isSelected ? 'bg-brand-soft' : 'bg-surface',
          )}
        >
          <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} size={22} tone={tone} />
        </View>
        <Text
          variant="caption"
          tone={tone}
          weight={isSelected ? 'semibold' : 'regular'}
          numberOfLines={1}
          isFixedSize
        >
          {t(`navigation.${name}`)}
        </Text>
        <View className="absolute left-1/2 top-1 ml-1">
          <CountBadge count={newItemCount} />
        </View>
      </Pressable>
    );
  };

  return (
    <View
      role="navigation"
      className="flex-row border-t border-outline bg-surface"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {renderTab('Menu', unreadAlertCount)}
      {renderTab('Map')}
      <CreateButton />
      {renderTab('Records')}
      {renderTab('SpeciesList')}
    </View>
  );
}
