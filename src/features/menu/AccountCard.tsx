import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '~/components/BrandMark';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import { useSession } from '~/services/useSession';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, status } = useSession();

  if (user && status === 'signedIn') {
    return (
      <Card
        className="flex-row items-center gap-3 p-4"
        onPress={() => navigation.navigate('DisplayName')}
      >
        <IconTile icon="person" size={52} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {user.displayName || t('settings.addName')}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Card>
    );
  }

  const isExpired = status === 'expired';
  return (
    <View className="gap-3 rounded-2xl bg-warm p-4">
      <View className="flex-row items-center gap-3">
        <BrandMark size={60} />
        <View className="flex-1">
          <Text weight="semibold">{t(isExpired ? 'menu.expiredTitle' : 'menu.visitorTitle')}</Text>
          <Text variant="small" tone="secondary">
            {t(isExpired ? 'menu.expiredMessage' : 'menu.visitorMessage')}
          </Text>
        </View>
      </View>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </View>
  );
}
