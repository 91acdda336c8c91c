import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/IconButton';
import type { QueueEntry } from '~/db/syncQueue';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

/** Discarding a deletion loses nothing. Anything else first names what is lost. */
export function DiscardButton({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { queue } = useServices();
  const runAction = useReportedAction();
  const isDeletion = entry.kind === 'deletion' || entry.kind === 'importUndo';
  const isEdit = Boolean(entry.record?.serverCopy);

  function getConfirmationText() {
    if (entry.kind === 'import')
      return { title: t('imports.undo.title'), message: t('imports.undo.unsentMessage') };
    if (entry.kind === 'flag')
      return { title: t('moderation.flag.discardTitle'), message: t('common.unsavedMessage') };
    return isEdit
      ? { title: t('sync.discardEditTitle'), message: t('sync.discardEditMessage') }
      : { title: t('sync.discardNewTitle'), message: t('sync.discardNewMessage') };
  }

  function confirmDiscard() {
    return dialogs.confirm({
      ...getConfirmationText(),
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
