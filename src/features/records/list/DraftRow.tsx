import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { SwipeRow } from '~/components/lists/SwipeRow';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { type Draft, parseDraftKey } from '~/db/drafts';
import { useAdapters } from '~/hooks/useAdapters';
import { useFormat } from '~/hooks/useFormat';
import { useReportedAction } from '~/hooks/useReportedAction';
import { usePhotoSource } from '~/services/usePhotoSource';
import { useServices } from '~/services/useServices';

import { RecordStatusBadge } from '../RecordStatusBadge';
import { useRecordNavigation } from '../useRecordNavigation';
import { CARD_RADIUS, ROW_THUMBNAIL_SIZE } from './RecordRow';

export function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { dialogs } = useAdapters();
  const { drafts } = useServices();
  const { openForm } = useRecordNavigation();
  const runAction = useReportedAction();
  const source = usePhotoSource({ path: draft.photoPaths[0] ?? null, key: null }, 'thumbnail');
  const target = parseDraftKey(draft.key);

  async function discardDraft() {
    const isConfirmed = await dialogs.confirm({
      title: t('records.discardDraftTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.delete(draft.key);
  }

  return (
    <SwipeRow
      borderRadius={CARD_RADIUS}
      actions={[
        {
          label: t('common.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void runAction(discardDraft),
        },
      ]}
    >
      <Card onPress={() => openForm(target)} className="flex-row items-center gap-3 p-2.5">
        {source ? (
          <TaxonThumbnail group={null} source={source} size={ROW_THUMBNAIL_SIZE} />
        ) : (
          <IconTile icon="create-outline" tone="neutral" size={ROW_THUMBNAIL_SIZE} />
        )}
        <View className="flex-1">
          <Text weight="semibold">
            {t(`records.draftTitle.${target.id ? 'edit' : target.kind}`)}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="caption" tone="muted">
              {formatDate(draft.updatedAt, 'dayAndTime')}
            </Text>
            <RecordStatusBadge status="draft" />
          </View>
        </View>
      </Card>
    </SwipeRow>
  );
}
