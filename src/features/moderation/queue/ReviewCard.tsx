import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';

import { ReviewActions } from './ReviewActions';
import { ReviewedRecord } from './ReviewedRecord';
import { ReviewFlags } from './ReviewFlags';
import { useRecordOverview } from './useRecordOverview';

function LoggedAction({ entry }: { entry: Schemas['LoggedReviewAction'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const curatorName = entry.curatorName ?? t('moderation.roles.curator');
  return (
    <View className="border-l-2 border-outline pl-3">
      <Text variant="caption" tone="muted">
        {[t(`moderation.done.${entry.action}`), curatorName, formatDate(entry.day)].join(' · ')}
      </Text>
      {entry.message !== null && (
        <Text variant="small" tone="secondary">
          {entry.message}
        </Text>
      )}
    </View>
  );
}

export function ReviewCard({ review }: { review: Schemas['Review'] }) {
  const { t } = useTranslation();
  const record = useRecordOverview(review.record);

  return (
    <Card>
      <ReviewedRecord record={record} hasDetailScreen={review.state !== 'hidden'} />
      <View className="gap-3 px-3 pb-3">
        <ReviewFlags flags={review.flags} />
        {review.actions.map((entry, index) => (
          <LoggedAction key={index} entry={entry} />
        ))}
        {review.state === 'edited' && (
          <Badge tone="info" icon="create-outline" label={t('moderation.queue.edited')} />
        )}
        <ReviewActions review={review} recordTitle={record.title} />
      </View>
    </Card>
  );
}
