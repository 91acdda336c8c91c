import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services/useServices';

import { CuratorGate } from './CuratorGate';
import { FormLoader } from './FormLoader';
import { FORM_QUERY_OPTIONS } from './formQueryOptions';
import { ZoneForm } from './zones/ZoneForm';

export function ZoneEditorScreen({ route }: StaticScreenProps<{ zoneId: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.zoneId;
  const title = t(id ? 'curation.zones.edit' : 'curation.zones.add');
  return (
    <CuratorGate title={title}>
      {id ? <StoredZoneForm id={id} title={title} /> : <ZoneForm title={title} />}
    </CuratorGate>
  );
}

function StoredZoneForm({ id, title }: { id: string; title: string }) {
  const { api } = useServices();
  const query = useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['zone-form', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/areas/{id}', { params: { path: { id } } }), { signal }),
  });
  return (
    <FormLoader title={title} query={query}>
      {(zone) => <ZoneForm title={title} zone={zone} />}
    </FormLoader>
  );
}
