import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import type { IconName } from '~/components/Icon';
import type { StatusTone } from '~/components/tones';
import type { RecordStatus } from '~/db/recordTypes';
import { useSession } from '~/services/useSession';

type BadgeStatus = RecordStatus | 'draft' | 'signIn';

const APPEARANCES: Record<BadgeStatus, { icon: IconName; tone: StatusTone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  queued: { icon: 'time-outline', tone: 'warning' },
  signIn: { icon: 'log-in-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  flagged: { icon: 'flag-outline', tone: 'warning' },
  hidden: { icon: 'eye-off-outline', tone: 'neutral' },
};

type Props = { status: RecordStatus | 'draft'; review?: Schemas['ReviewOutcome'] | null };

/** A queued record says "Sign in to send" while there is no session to send it with. */
export function RecordStatusBadge({ status, review }: Props) {
  const { t } = useTranslation();
  const isSignedIn = useSession().status === 'signedIn';
  if (status === 'flagged' && review?.state === 'edit_requested') {
    return <Badge icon="create-outline" tone="warning" label={t('moderation.done.request_edit')} />;
  }
  const badgeStatus = status === 'queued' && !isSignedIn ? 'signIn' : status;
  return <Badge label={t(`records.status.${badgeStatus}`)} {...APPEARANCES[badgeStatus]} />;
}
