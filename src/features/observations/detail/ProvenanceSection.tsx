import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Section } from '~/components/layout/Section';
import { FactRow } from '~/components/lists/FactRow';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { formatLicence } from '~/lib/licences';

import type { ObservationView } from './observationView';
import { SharingFacts } from './SharingFacts';

export function ProvenanceSection({ observation }: { observation: ObservationView }) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const runAction = useReportedAction();
  const { sharing, projectId, projectName, licence, sourceDataset, isSample } = observation;
  const sourceUrl = sourceDataset?.url;
  const observer = observation.isFormerContributor
    ? t('observations.detail.formerContributor')
    : (sourceDataset?.credit ?? observation.observerName);

  return (
    <Section
      title={t('observations.detail.about')}
      note={isSample ? t('observations.detail.sample') : undefined}
    >
      {observer ? <FactRow label={t('observations.detail.observer')} value={observer} /> : null}
      <SharingFacts sharing={sharing} projectId={projectId} projectName={projectName} />
      {licence ? (
        <FactRow label={t('observations.detail.licence')} value={formatLicence(licence)} />
      ) : null}
      {sourceDataset?.name ? (
        <FactRow label={t('observations.detail.source')} value={sourceDataset.name} />
      ) : null}
      {sourceUrl ? (
        <Button
          isCompact
          variant="outline"
          icon="open-outline"
          label={t('observations.detail.openSource')}
          onPress={() => runAction(() => dialogs.openUrl(sourceUrl))}
        />
      ) : null}
    </Section>
  );
}
