import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { useServices } from '~/services/useServices';

import { buildRegisterDocument, buildRegisterTotals } from './document/buildRegisterDocument';
import { useDocumentLocale } from './document/useDocumentLocale';
import { DocumentExportBar } from './export/DocumentExportBar';
import { RegisterRow } from './RegisterRow';
import { DocumentSections } from './view/DocumentSections';

function RegisterContent({ register }: { register: Schemas['SpeciesRegister'] }) {
  const locale = useDocumentLocale();
  const { t } = locale;
  if (register.entries.length === 0) {
    return (
      <EmptyState
        icon="leaf-outline"
        title={t('reports.register.empty')}
        message={t('reports.register.emptyHint')}
      />
    );
  }
  const totals = { ...buildRegisterTotals(register, locale), title: register.projectName };
  return (
    <>
      <List
        data={register.entries}
        keyExtractor={({ species }) => species.id}
        renderItem={({ item }) => <RegisterRow entry={item} />}
        ListHeaderComponent={<DocumentSections sections={[totals]} />}
      />
      <DocumentExportBar
        buildDocument={(fileLocale) => buildRegisterDocument(register, fileLocale)}
      />
    </>
  );
}

export function SpeciesRegisterScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const id = route.params.projectId;
  const query = useQuery({
    queryKey: ['species-register', id],
    queryFn: ({ signal }) =>
      api.request(
        (client) => client.GET('/projects/{id}/species-register', { params: { path: { id } } }),
        { signal },
      ),
  });
  return (
    <Screen title={t('reports.register.title')}>
      <QueryContent query={query}>
        {(register) => <RegisterContent register={register} />}
      </QueryContent>
    </Screen>
  );
}
