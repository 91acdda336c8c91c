import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ErrorState } from '~/components/states/ErrorState';
import { SkeletonRows } from '~/components/states/Skeleton';
import { Text } from '~/components/Text';
import { listInsightSections } from '~/features/reports/document/listInsightSections';
import { describeArea, formatPeriod, getAreaName } from '~/features/reports/document/scopeText';
import { useDocumentLocale } from '~/features/reports/document/useDocumentLocale';
import { DocumentSections } from '~/features/reports/view/DocumentSections';
import { OutlineThumbnail } from '~/features/reports/view/OutlineThumbnail';

import { useInsightDetails, type SavedInsights } from './insightsQueries';

export function InsightsContent({ input, insights }: Omit<SavedInsights, 'selection'>) {
  const navigation = useNavigation();
  const locale = useDocumentLocale();
  const detailsQuery = useInsightDetails(input);
  const details = detailsQuery.data;
  const sections = useMemo(
    () => listInsightSections(insights, details, locale),
    [insights, details, locale],
  );
  const areaName = getAreaName(insights.area, locale);

  return (
    <>
      <ScrollContent>
        <View className="flex-row gap-3 border-b border-divider bg-surface p-4">
          <OutlineThumbnail outline={insights.area.outline} size={72} />
          <View className="flex-1 justify-center">
            <Text role="heading" variant="heading">
              {areaName}
            </Text>
            <Text variant="small" tone="muted">
              {describeArea(insights.area, locale)}
            </Text>
            <Text variant="small" tone="muted">
              {formatPeriod(insights, locale)}
            </Text>
          </View>
        </View>
        <DocumentSections sections={sections} />
        {!details && (
          <View className="mt-3">
            {detailsQuery.error ? (
              <ErrorState error={detailsQuery.error} onRetry={detailsQuery.refetch} />
            ) : (
              <SkeletonRows rowCount={3} />
            )}
          </View>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          icon="document-text-outline"
          label={locale.t('reports.create')}
          onPress={() => navigation.navigate('NewReport', { selection: input, areaName })}
        />
      </BottomBar>
    </>
  );
}
