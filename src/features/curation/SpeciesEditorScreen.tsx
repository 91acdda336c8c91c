import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services/useServices';

import { CuratorGate } from './CuratorGate';
import { FormLoader } from './FormLoader';
import { FORM_QUERY_OPTIONS } from './formQueryOptions';
import { SpeciesForm } from './species/SpeciesForm';

export function SpeciesEditorScreen({
  route,
}: StaticScreenProps<{ speciesId: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.speciesId;
  const title = t(id ? 'curation.species.edit' : 'curation.species.add');
  return (
    <CuratorGate title={title}>
      {id ? <StoredSpeciesForm id={id} title={title} /> : <SpeciesForm title={title} />}
    </CuratorGate>
  );
}

function StoredSpeciesForm({ id, title }: { id: string; title: string }) {
  const { api } = useServices();
  const query = useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['species-form', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/species/{id}', { params: { path: { id } } }), {
        signal,
      }),
  });
  return (
    <FormLoader title={title} query={query}>
      {(species) => <SpeciesForm title={title} species={species} />}
    </FormLoader>
  );
}
