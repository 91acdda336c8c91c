import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Text } from '~/components/Text';

import { ConsequenceLine } from './ConsequenceLine';

export function RecordCounts({ removedCount, anonymisedCount }: Schemas['DeletionRecordCounts']) {
  const { t } = useTranslation();
  return (
    <>
      {removedCount > 0 && (
        <ConsequenceLine text={t('accountDeletion.removedRecords', { count: removedCount })} />
      )}
      {anonymisedCount > 0 && (
        <ConsequenceLine
          isKept
          icon="earth-outline"
          text={t('accountDeletion.keptRecords', { count: anonymisedCount })}
        />
      )}
      {removedCount + anonymisedCount === 0 && (
        <Text variant="small" tone="muted">
          {t('accountDeletion.noRecords')}
        </Text>
      )}
    </>
  );
}
