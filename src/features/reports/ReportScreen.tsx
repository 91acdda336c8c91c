import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { FactRow } from '~/components/lists/FactRow';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { Text } from '~/components/Text';
import { useSession } from '~/services/useSession';

import { buildReportDocument } from './document/buildReportDocument';
import { useDocumentLocale } from './document/useDocumentLocale';
import { DocumentExportBar } from './export/DocumentExportBar';
import { ReportBadge } from './ReportBadge';
import { ReportMenu } from './ReportMenu';
import { useReport } from './reportQueries';
import { DocumentSections } from './view/DocumentSections';
import { OutlineThumbnail } from './view/OutlineThumbnail';
import { WithdrawReportButton } from './WithdrawReportButton';

function ReportContent({ report }: { report: Schemas['Report'] }) {
  const locale = useDocumentLocale();
  const { title, facts, sections } = useMemo(
    () => buildReportDocument(report, locale),
    [report, locale],
  );
  return (
    <>
      <ScrollContent>
        <View className="gap-2 border-b border-divider bg-surface p-4">
          <View className="mb-2 flex-row gap-3">
            <OutlineThumbnail outline={report.insights.area.outline} size={72} />
            <View className="flex-1 justify-center gap-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <ReportBadge report={report} />
            </View>
          </View>
          {facts.map(({ label, text }) => (
            <FactRow key={label} label={label} value={text} />
          ))}
        </View>
        <DocumentSections sections={sections} />
      </ScrollContent>
      <DocumentExportBar buildDocument={(fileLocale) => buildReportDocument(report, fileLocale)} />
    </>
  );
}

function ReportActions({ report }: { report: Schemas['Report'] }) {
  const { isCurator } = useSession();
  if (report.isOwner) return <ReportMenu report={report} />;
  return isCurator && <WithdrawReportButton report={report} />;
}

export function ReportScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const { t } = useTranslation();
  const query = useReport(route.params.reportId);
  return (
    <Screen
      title={t('reports.report')}
      actions={query.data && <ReportActions report={query.data} />}
    >
      <QueryContent query={query} skeleton={<SkeletonDocument />}>
        {(report) => <ReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}
