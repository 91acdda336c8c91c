import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AreaRow } from '~/features/map/areas/AreaRow';
import { usePagedItems } from '~/services/usePagedItems';
import { useServices } from '~/services/useServices';

import { EditableList, type EditableListProps } from '../EditableList';

export function EditableZones(props: EditableListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const q = props.searchText || undefined;
  const { query, loadNextPage } = usePagedItems({
    queryKey: ['zones', q],
    fetchPage: (cursor, signal) =>
      api.request((client) => client.GET('/zones', { params: { query: { q, cursor } } }), {
        signal,
      }),
    isPersisted: false,
  });
  return (
    <EditableList
      {...props}
      query={query}
      addLabel={t('curation.zones.add')}
      getKey={({ id }) => id}
      renderRow={(zone) => (
        <AreaRow
          area={zone}
          onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}
        />
      )}
      onEndReached={loadNextPage}
    />
  );
}
