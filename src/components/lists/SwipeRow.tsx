import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../Icon';
import type { Action } from '../overlays/ActionSheet';
import { Text } from '../Text';

const OPEN_THRESHOLD = 40;

type Props = { actions: Action[]; children: ReactNode; borderRadius?: number };

/**
 * Reveals `actions` on a swipe to the left. They are shortcuts, hidden from screen readers: the
 * screen that the row opens must offer each of them too.
 */
export function SwipeRow({ actions, children, borderRadius = 0 }: Props) {
  const renderActions = (swipeable: SwipeableMethods) => (
    <View aria-hidden className="flex-row">
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Pressable
          key={label}
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          className={clsx(
            'min-w-20 items-center justify-center gap-1 px-2 active:opacity-80',
            isDestructive ? 'bg-danger' : 'bg-link',
          )}
        >
          <Icon name={icon} tone={isDestructive ? 'on-danger' : 'on-link'} />
          <Text variant="caption" weight="semibold" tone={isDestructive ? 'on-danger' : 'on-link'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={OPEN_THRESHOLD}
      containerStyle={{ borderRadius }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children}
    </Swipeable>
  );
}
