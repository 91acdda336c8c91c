import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';

import { formatPeriod, getAreaName } from './document/scopeText';
import { useDocumentLocale } from './document/useDocumentLocale';
import { ReportBadge } from './ReportBadge';
import { OutlineThumbnail } from './view/OutlineThumbnail';

export function ReportCard({ report }: { report: Schemas['ReportSummary'] }) {
  const navigation = useNavigation();
  const locale = useDocumentLocale();
  const { formatDate, formatNumber } = useFormat();
  const { t } = locale;
  return (
    <Card
      className="flex-row gap-3 p-3"
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
    >
      <OutlineThumbnail outline={report.area.outline} size={64} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={3}>
          {report.title}
        </Text>
        <Text variant="small" tone="secondary">
          {`${getAreaName(report.area, locale)}\n${formatPeriod(report, locale)}`}
        </Text>
        <View className="my-1 flex-row flex-wrap gap-1.5">
          <Badge
            tone="success"
            label={`${t('insights.species')}: ${formatNumber(report.richness)}`}
          />
          <Badge label={`${t('insights.records')}: ${formatNumber(report.recordCount)}`} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" tone="muted">
            {[report.authorName, formatDate(report.createdAt)].filter(Boolean).join(' · ')}
          </Text>
          {report.isOwner && <ReportBadge report={report} />}
        </View>
      </View>
    </Card>
  );
}
