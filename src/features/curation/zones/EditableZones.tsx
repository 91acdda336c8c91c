import { useNavigation } from '@react-navigation/native';

import { AreaRow } from '~/features/map/areas/AreaRow';
import { useServices } from '~/services/useServices';

import { EditableList, type EditableListProps } from '../EditableList';

export function EditableZones(props: EditableListProps) {
  const navigation = useNavigation();
  const { api } = useServices();
  return (
    <EditableList
      {...props}
      queryName="editable-zones"
      fetchPage={(query, signal) =>
        api.request((client) => client.GET('/zones', { params: { query } }), { signal })
      }
      renderRow={(zone) => (
        <AreaRow
          area={zone}
          onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}
        />
      )}
    />
  );
}
