import { useNavigation } from '@react-navigation/native';

import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useServices } from '~/services/useServices';

import { EditableList, type EditableListProps } from '../EditableList';

/** Searches the server, because the phone's catalogue may be incomplete and invite duplicates. */
export function EditableSpecies(props: EditableListProps) {
  const navigation = useNavigation();
  const { api } = useServices();
  return (
    <EditableList
      {...props}
      queryName="editable-species"
      fetchPage={(query, signal) =>
        api.request((client) => client.GET('/species', { params: { query } }), { signal })
      }
      renderRow={(species) => (
        <SpeciesRow
          species={species}
          onPress={() => navigation.navigate('SpeciesEditor', { speciesId: species.id })}
        />
      )}
    />
  );
}
