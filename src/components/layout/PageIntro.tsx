import { View } from 'react-native';

import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = { icon: IconName; title: string; message: string };

/** The heading and explanation of a screen that asks for a single input. */
export function PageIntro({ icon, title, message }: Props) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="gap-1.5">
      {!isNarrow && (
        <View className="mb-3 h-16 w-16 items-center justify-center rounded-2xl bg-brand">
          <Icon name={icon} size={32} tone="on-brand" />
        </View>
      )}
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text variant={isNarrow ? 'small' : 'body'} tone="secondary">
        {message}
      </Text>
    </View>
  );
}
