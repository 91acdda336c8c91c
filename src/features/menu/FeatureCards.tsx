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
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

export function FeatureCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadAlertCount = useUnreadAlertCount();
  const invitationCount = useInvitations().data?.items.length;
  const pairClassName = useIsNarrowLayout() ? 'gap-2' : 'flex-row gap-2';

  return (
    <>
      <View className={pairClassName}>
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
      <View className={pairClassName}>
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
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      onPress={onPress}
      className={isNarrow ? 'flex-row items-center gap-3 p-3' : 'flex-1 gap-2 p-3'}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <View className={isNarrow ? 'flex-1 pr-4' : undefined}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </View>
      <View className="absolute right-3 top-3">
        <CountBadge count={newItemCount} />
      </View>
    </Card>
  );
}
