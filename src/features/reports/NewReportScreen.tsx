import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Screen } from '~/components/layout/Screen';
import { Section } from '~/components/layout/Section';
import { FactRow } from '~/components/lists/FactRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useOwnProjects } from '~/features/sharing/useOwnProjects';
import { useAdapters } from '~/hooks/useAdapters';
import { useScreenExit } from '~/hooks/useScreenExit';
import { useSession } from '~/services/useSession';

import { formatPeriod } from './document/scopeText';
import { useDocumentLocale } from './document/useDocumentLocale';
import { ReportForm } from './ReportForm';
import { useCreateReport } from './reportQueries';

type Props = StaticScreenProps<{ selection: Schemas['InsightsInput']; areaName: string }>;

export function NewReportScreen({ route }: Props) {
  const { selection, areaName } = route.params;
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  const { replaceScreen } = useScreenExit();
  const { ids } = useAdapters();
  const { user } = useSession();
  const hasProjects = useOwnProjects().length > 0;
  const creation = useCreateReport();

  // A retry repeats the id, so a lost response makes no second report. Another scope needs another.
  const [scope, setScope] = useState(() => ({
    id: ids.createUuid(),
    includesProjectRecords: true,
  }));

  if (!user) {
    return (
      <Screen title={t('reports.create')}>
        <SignedOutState icon="document-text-outline" message={t('reports.signedOut')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('reports.create')}>
      <ReportForm
        defaultValues={{ title: t('reports.defaultTitle', { area: areaName }), notes: '' }}
        submitLabel={t('common.save')}
        request={creation}
        onSubmit={(text) => creation.mutate({ ...text, ...scope, selection })}
        onSaved={({ id }) => replaceScreen('Report', { reportId: id })}
      >
        <Section note={t('reports.snapshotHint')}>
          <FactRow label={t('insights.method.area')} value={areaName} />
          <FactRow label={t('insights.period')} value={formatPeriod(selection, locale)} />
          {selection.taxon && (
            <FactRow
              label={t('insights.method.group')}
              value={t(`common.groups.${selection.taxon}`)}
            />
          )}
        </Section>
        {hasProjects && (
          <RowGroup note={t('errors.report_not_open_data')}>
            <SwitchRow
              label={t('reports.includeProjects')}
              value={scope.includesProjectRecords}
              onChange={(includesProjectRecords) =>
                setScope({ id: ids.createUuid(), includesProjectRecords })
              }
            />
          </RowGroup>
        )}
      </ReportForm>
    </Screen>
  );
}
