import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';

type Props = { text: string; icon?: IconName; isKept?: boolean };

export function ConsequenceLine({ text, icon = 'trash-outline', isKept = false }: Props) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone={isKept ? 'brand' : 'danger'} />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
