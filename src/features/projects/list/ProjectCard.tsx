import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';

export function ProjectCard({ project }: { project: Schemas['ProjectSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <View className="self-start">
        <IconTile icon="people" size={48} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {project.name}
        </Text>
        {project.description !== '' && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {project.description}
          </Text>
        )}
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {project.isLead && <Badge tone="success" icon="star" label={t('projects.youLead')} />}
          <Badge label={t('projects.memberCount', { count: project.memberCount })} />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
