import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Section } from '~/components/layout/Section';
import { LocalKnowledgeQuote } from '~/components/LocalKnowledgeQuote';
import { Notice } from '~/components/Notice';
import { SavedCopyNotice } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { useIsOnline } from '~/services/useIsOnline';

import type { useSpeciesDetail } from '../useSpeciesDetail';
import { MonthsSection } from './MonthsSection';
import { RangeSection } from './RangeSection';
import { RecentPhotos } from './RecentPhotos';

/** The part of a species' page that comes from the server. */
export function RecordedSections({ query }: { query: ReturnType<typeof useSpeciesDetail> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: detail, error } = query;

  if (!detail) {
    if (!error) return <SkeletonDocument />;
    return isOnline ? (
      <Notice tone="warning" message={getErrorMessage(error, t)} className="mx-4 mt-3">
        <Button variant="outline" isCompact label={t('common.retry')} onPress={query.refetch} />
      </Notice>
    ) : (
      <Notice
        icon="cloud-offline-outline"
        message={t('species.needsSignal')}
        className="mx-4 mt-3"
      />
    );
  }

  return (
    <>
      {error && <SavedCopyNotice savedAt={query.dataUpdatedAt} />}
      <RangeSection speciesId={detail.id} />
      <MonthsSection monthCounts={detail.monthCounts} />
      <RecentPhotos photos={detail.recentPhotos} group={detail.group} />
      {detail.localKnowledge.length > 0 && (
        <Section title={t('observations.localKnowledge.label')}>
          {detail.localKnowledge.map(({ observationId, text, communityName }) => (
            <LocalKnowledgeQuote key={observationId} text={text} communityName={communityName} />
          ))}
        </Section>
      )}
    </>
  );
}
