import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import type { IconName } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import type { StatusTone } from '~/components/tones';
import type { OwnRecord } from '~/db/recordTypes';
import { useRecordNavigation } from '~/features/records/useRecordNavigation';

const APPEARANCES: Record<Schemas['ReviewState'], { icon: IconName; tone: StatusTone }> = {
  pending: { icon: 'flag-outline', tone: 'warning' },
  edit_requested: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  edited: { icon: 'time-outline', tone: 'info' },
  approved: { icon: 'shield-checkmark-outline', tone: 'success' },
  hidden: { icon: 'eye-off-outline', tone: 'neutral' },
};

/** Tells an owner what has become of a flagged record, with the curator's message. */
export function ReviewOutcomeNotice({ record }: { record: OwnRecord }) {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const review = record.serverCopy?.review;
  if (!review) return null;

  const summary = t(`moderation.outcome.${review.state}`);
  const showsMessage = review.state === 'hidden' || review.state === 'edit_requested';
  const text =
    showsMessage && review.message
      ? { title: summary, message: review.message }
      : { message: summary };

  return (
    <Notice {...APPEARANCES[review.state]} {...text}>
      {review.state === 'edit_requested' && (
        <Button
          isCompact
          variant="outline"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => openForm(record)}
        />
      )}
    </Notice>
  );
}
