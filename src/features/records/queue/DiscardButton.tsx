import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/IconButton';
import type { QueueEntry } from '~/db/syncQueue';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import { useReportedAction } from '../useReportedAction';

/** Discarding a deletion loses nothing. Anything else first names what is lost. */
export function DiscardButton({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { queue } = useServices();
  const runAction = useReportedAction();
  const isDeletion = entry.kind === 'deletion';
  const isEdit = Boolean(entry.record?.serverCopy);

  function confirmDiscard() {
    return dialogs.confirm({
      title: isEdit ? t('sync.discardEditTitle') : t('sync.discardNewTitle'),
      message: isEdit ? t('sync.discardEditMessage') : t('sync.discardNewMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  async function discardEntry() {
    if (isDeletion || (await confirmDiscard())) await queue.discard(entry);
  }

  return (
    <IconButton
      icon={isDeletion ? 'arrow-undo-outline' : 'trash-outline'}
      tone="muted"
      label={isDeletion ? t('sync.keepRecord') : t('common.discard')}
      onPress={() => void runAction(discardEntry)}
    />
  );
}
