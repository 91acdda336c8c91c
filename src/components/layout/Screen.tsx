import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

type Props = {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A pushed screen: a header with a back button above the content. */
export function Screen({ title, actions, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-page">
      <View className="min-h-14 flex-row items-center gap-1 border-b border-outline bg-surface py-1 pl-1 pr-3">
        <IconButton
          icon="chevron-back"
          tone="primary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <View className="flex-row gap-2">{actions}</View>
      </View>
      {children}
    </View>
  );
}
