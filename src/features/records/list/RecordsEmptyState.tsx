import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '~/components/states/EmptyState';
import { ErrorState } from '~/components/states/ErrorState';
import { SkeletonRows } from '~/components/states/Skeleton';
import { useServices } from '~/services/useServices';

import { useRecordNavigation } from '../useRecordNavigation';

type Props = { isFiltered: boolean; onClearFilters: () => void };

export function RecordsEmptyState({ isFiltered, onClearFilters }: Props) {
  const { t } = useTranslation();
  const { syncEngine } = useServices();
  const { isPulling, errorCode } = useStore(syncEngine.feedStore);
  const { openForm } = useRecordNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('common.noResults')}
        action={{ label: t('records.showAll'), onPress: onClearFilters }}
      />
    );
  }
  // On a new phone the account's records may exist and not have arrived yet.
  if (isPulling) return <SkeletonRows />;
  if (errorCode) {
    return <ErrorState error={{ code: errorCode }} onRetry={() => void syncEngine.pullChanges()} />;
  }
  return (
    <EmptyState
      icon="leaf-outline"
      title={t('records.empty')}
      message={t('records.emptyHint')}
      action={{
        label: t('records.addSighting'),
        icon: 'add',
        onPress: () => openForm({ kind: 'observation' }),
      }}
    />
  );
}
