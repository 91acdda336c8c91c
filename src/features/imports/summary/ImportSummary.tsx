import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/layout/Card';
import { List } from '~/components/lists/List';
import { ListHeading } from '~/components/lists/ListHeading';
import { EmptyState } from '~/components/states/EmptyState';
import { ErrorState } from '~/components/states/ErrorState';
import { QueryContent } from '~/components/states/QueryContent';
import type { OwnImport } from '~/db/imports';
import { useOwnProjects } from '~/features/sharing/useOwnProjects';
import { useFormat } from '~/hooks/useFormat';

import { FileHeading } from '../FileHeading';
import { RowCounts } from '../RowCounts';
import { RowResultCard } from '../RowResultCard';
import { useOwnImport } from '../useOwnImport';
import { ImportActions } from './ImportActions';
import { ImportStatusNotice } from './ImportStatusNotice';
import { useSkippedRows } from './useSkippedRows';

function SummaryList({ ownImport }: { ownImport: OwnImport }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { data: skipped, error, refetch } = useSkippedRows(ownImport);
  const project = useOwnProjects().find(({ id }) => id === ownImport.projectId);
  const skippedCount = ownImport.rowsTotal - ownImport.rowsAccepted;
  const details = [formatDate(ownImport.createdAt, 'dayAndTime'), project?.name];

  return (
    <List
      hasCards
      data={skipped?.rows}
      renderItem={({ item }) => <RowResultCard result={item} />}
      ListEmptyComponent={
        error ? <ErrorState error={error} onRetry={() => void refetch()} /> : undefined
      }
      ListHeaderComponent={
        <View className="gap-2">
          <ImportStatusNotice ownImport={ownImport} />
          <RowCounts
            acceptedLabel={t('imports.summary.accepted')}
            acceptedCount={ownImport.rowsAccepted}
            skippedCount={skippedCount}
          />
          <Card className="overflow-hidden">
            <View className="-mb-px">
              <View className="flex-row border-b border-divider p-3">
                <FileHeading
                  fileName={ownImport.fileName}
                  detail={details.filter(Boolean).join(' · ')}
                />
              </View>
              <ImportActions ownImport={ownImport} skipped={skipped} />
            </View>
          </Card>
          {skippedCount > 0 && <ListHeading title={t('imports.summary.skippedRows')} />}
        </View>
      }
    />
  );
}

/** The last step of the Import screen, and the body of Import Detail. */
export function ImportSummary({ importId }: { importId: string }) {
  const { t } = useTranslation();
  return (
    <QueryContent query={useOwnImport(importId)}>
      {(ownImport) =>
        ownImport && ownImport.state !== 'undone' ? (
          <SummaryList ownImport={ownImport} />
        ) : (
          <EmptyState
            icon="arrow-undo-outline"
            tone="neutral"
            title={ownImport ? t('imports.undo.done') : t('errors.not_found')}
          />
        )
      }
    </QueryContent>
  );
}
