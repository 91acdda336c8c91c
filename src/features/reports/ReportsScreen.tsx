import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { Spinner } from '~/components/Spinner';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SignedOutState } from '~/components/states/SignedOutState';
import { listPageItems, loadNextPage } from '~/services/paging';
import { useSession } from '~/services/useSession';

import { ReportCard } from './ReportCard';
import { useReports, type ReportScope } from './reportQueries';

function ReportList({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReports(scope);
  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      title={t(scope === 'own' ? 'reports.emptyOwn' : 'reports.emptyPublished')}
      message={t('reports.emptyHint')}
      action={{
        label: t('insights.title'),
        icon: 'stats-chart-outline',
        onPress: () => navigation.dispatch(StackActions.popTo('Insights')),
      }}
    />
  );
  return (
    <QueryContent query={query}>
      {(data) => (
        <List
          hasCards
          data={listPageItems(data)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReportCard report={item} />}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          onEndReached={() => loadNextPage(query)}
        />
      )}
    </QueryContent>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const [scope, setScope] = useState<ReportScope>(user ? 'own' : 'published');
  return (
    <Screen title={t('reports.title')}>
      <View className="border-b border-outline bg-surface px-4 py-2">
        <SegmentedControl<ReportScope>
          choices={[
            { value: 'own', label: t('reports.mine') },
            { value: 'published', label: t('reports.published') },
          ]}
          value={scope}
          onChange={setScope}
        />
      </View>
      {scope === 'own' && !user ? (
        <SignedOutState icon="document-text-outline" message={t('reports.signedOut')} />
      ) : (
        <ReportList scope={scope} />
      )}
    </Screen>
  );
}
