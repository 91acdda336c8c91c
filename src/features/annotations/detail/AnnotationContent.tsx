import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { IconTile } from '~/components/IconTile';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { FactRow } from '~/components/lists/FactRow';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import type { OwnAnnotation } from '~/db/recordTypes';
import { FlagButton } from '~/features/moderation/FlagButton';
import { ReviewOutcomeNotice } from '~/features/moderation/ReviewOutcomeNotice';
import { SharingFacts } from '~/features/observations/detail/SharingFacts';
import { SyncFailureNotice } from '~/features/observations/detail/SyncFailureNotice';
import { RecordStatusBadge } from '~/features/records/RecordStatusBadge';
import { useFormat } from '~/hooks/useFormat';

import { CATEGORY_ICONS } from '../annotationIcons';
import { AnnotationMap } from '../AnnotationMap';
import { useGeometrySummary } from '../useGeometrySummary';

const MAP_HEIGHT = 280;

type Props = { annotation: OwnAnnotation | Schemas['Annotation'] };

export function AnnotationContent({ annotation }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { geometry, category, title, note, sharing, updatedAt } = annotation;
  const geometrySummary = useGeometrySummary(geometry);
  const isOwnRecord = 'kind' in annotation;
  const isRounded = !isOwnRecord && annotation.isObscured && !annotation.isOwner;
  const isSample = isOwnRecord ? annotation.serverCopy?.isSample : annotation.isSample;
  const authorName = isOwnRecord ? null : annotation.authorName;
  const categoryName = t(`annotations.category.${category}`);

  return (
    <ScrollContent>
      <AnnotationMap
        geometry={geometry}
        isObscured={isRounded}
        height={MAP_HEIGHT}
        accessibilityLabel={title ?? categoryName}
      />
      <View className="gap-3 border-y border-divider bg-surface p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={CATEGORY_ICONS[category]} tone="info" size={52} />
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {title ?? categoryName}
            </Text>
            <Text tone="muted">{title ? categoryName : t('observations.obscured.short')}</Text>
          </View>
        </View>
        {(isOwnRecord || isSample) && (
          <View className="flex-row flex-wrap gap-2">
            {isOwnRecord && (
              <RecordStatusBadge
                status={annotation.status}
                review={annotation.serverCopy?.review}
              />
            )}
            {isSample && <Badge label={t('common.sample')} />}
          </View>
        )}
        {isOwnRecord && <SyncFailureNotice record={annotation} />}
        {isOwnRecord && <ReviewOutcomeNotice record={annotation} />}
        {note ? (
          <Text selectable tone="secondary">
            {note}
          </Text>
        ) : null}
        {isRounded && <Notice icon="eye-off-outline" message={t('annotations.blurredViewer')} />}
        {annotation.blurLocation && sharing !== 'private' && (
          <Notice tone="info" icon="eye-off-outline" message={t('annotations.blurred')} />
        )}
      </View>
      <Section title={t('observations.detail.about')}>
        {!isRounded && (
          <FactRow label={t(`annotations.shape.${geometry.type}`)} value={geometrySummary} />
        )}
        {authorName ? (
          <FactRow label={t('observations.detail.observer')} value={authorName} />
        ) : null}
        <SharingFacts sharing={sharing} projectId={annotation.projectId} />
        {updatedAt ? (
          <FactRow label={t('annotations.updated')} value={formatDate(updatedAt)} />
        ) : null}
      </Section>
      {!isOwnRecord && !annotation.isOwner && sharing === 'open' && (
        <FlagButton
          target={{
            kind: 'annotation',
            id: annotation.id,
            title: title ?? categoryName,
            isProjectOnly: false,
          }}
        />
      )}
    </ScrollContent>
  );
}
