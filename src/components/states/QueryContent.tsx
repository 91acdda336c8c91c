import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'dataUpdatedAt' | 'error'> & { refetch: () => void };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's skeleton, its error, or its data; data that could not be refreshed is dated. */
export function QueryContent<Data>({ query, skeleton = <SkeletonRows />, children }: Props<Data>) {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      {query.error && <SavedCopyNotice savedAt={query.dataUpdatedAt} />}
      {children(query.data)}
    </>
  );
}

export function SavedCopyNotice({ savedAt }: { savedAt: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View className="flex-row items-center gap-2 bg-inset px-4 py-2">
      <Icon name="time-outline" size={16} />
      <Text variant="caption" tone="secondary" className="flex-1">
        {t('common.savedCopy', { date: formatDate(savedAt, 'dayAndTime') })}
      </Text>
    </View>
  );
}
