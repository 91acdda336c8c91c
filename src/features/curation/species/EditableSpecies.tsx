import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SpeciesRow } from '~/features/species/SpeciesRow';
import { usePagedItems } from '~/services/usePagedItems';
import { useServices } from '~/services/useServices';

import { EditableList, type EditableListProps } from '../EditableList';

/** Searches the server, because the phone's catalogue may be incomplete and invite duplicates. */
export function EditableSpecies(props: EditableListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const q = props.searchText || undefined;
  const { query, loadNextPage } = usePagedItems({
    queryKey: ['editable-species', q],
    fetchPage: (cursor, signal) =>
      api.request((client) => client.GET('/species', { params: { query: { q, cursor } } }), {
        signal,
      }),
    isPersisted: false,
  });
  return (
    <EditableList
      {...props}
      query={query}
      addLabel={t('curation.species.add')}
      getKey={({ id }) => id}
      renderRow={(species) => (
        <SpeciesRow
          species={species}
          onPress={() => navigation.navigate('SpeciesEditor', { speciesId: species.id })}
        />
      )}
      onEndReached={loadNextPage}
    />
  );
}
