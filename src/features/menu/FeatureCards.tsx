import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '~/components/CountBadge';
import type { IconName } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import type { StatusTone } from '~/components/tones';
import { useUnreadAlertCount } from '~/features/alerts/useUnreadAlertCount';
import { useInvitations } from '~/features/projects/projectQueries';

export function FeatureCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadAlertCount = useUnreadAlertCount();
  const invitationCount = useInvitations().data?.items.length;

  return (
    <>
      <View className="flex-row gap-2">
        <FeatureCard
          icon="stats-chart"
          tone="success"
          title={t('insights.title')}
          hint={t('menu.insightsHint')}
          onPress={() => navigation.navigate('Insights')}
        />
        <FeatureCard
          icon="book"
          tone="info"
          title={t('library.title')}
          hint={t('menu.libraryHint')}
          onPress={() => navigation.navigate('Library')}
        />
      </View>
      <View className="flex-row gap-2">
        <FeatureCard
          icon="notifications"
          tone="warning"
          title={t('alerts.title')}
          hint={t('menu.alertsHint')}
          newItemCount={unreadAlertCount}
          onPress={() => navigation.navigate('Alerts')}
        />
        <FeatureCard
          icon="people"
          tone="success"
          title={t('projects.title')}
          hint={t('menu.projectsHint')}
          newItemCount={invitationCount}
          onPress={() => navigation.navigate('Projects')}
        />
      </View>
    </>
  );
}

type Props = {
  icon: IconName;
  tone: StatusTone;
  title: string;
  hint: string;
  newItemCount?: number;
  onPress: () => void;
};

function FeatureCard({ icon, tone, title, hint, newItemCount = 0, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      label={newItemCount > 0 ? t('menu.withNewItems', { title, total: newItemCount }) : title}
      onPress={onPress}
      className="flex-1 p-3"
    >
      <View className="mb-2 flex-row items-start justify-between">
        <IconTile icon={icon} tone={tone} size={40} />
        <CountBadge count={newItemCount} />
      </View>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    </Card>
  );
}
