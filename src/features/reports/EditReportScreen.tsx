import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { useScreenExit } from '~/hooks/useScreenExit';

import { ReportForm } from './ReportForm';
import { useChangeReport, useReport } from './reportQueries';

export function EditReportScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const query = useReport(reportId);
  const change = useChangeReport(reportId);
  return (
    <Screen title={t('reports.edit')}>
      <QueryContent query={query}>
        {({ title, notes }) => (
          <ReportForm
            defaultValues={{ title, notes }}
            submitLabel={t('common.save')}
            request={change}
            onSubmit={change.mutate}
            onSaved={closeScreen}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
