import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { Screen } from '~/components/layout/Screen';
import type { Bounds, MapCamera } from '~/lib/mercator';

import type { MapFilters } from './filters/mapFilters';
import type { LayerSwitches } from './layers/useLayerSwitches';
import { PlaceList } from './PlaceList';
import { RecordList } from './records/RecordList';

type Props = StaticScreenProps<{
  bounds: Bounds;
  filters: MapFilters;
  /** Adds the map's other layers. Without it the screen lists the records at one point. */
  places?: { camera: MapCamera; switches: LayerSwitches };
}>;

/** The map as a list: for records that share a position, and for screen readers. */
export function MapListScreen({ route }: Props) {
  const { t } = useTranslation();
  const { bounds, filters, places } = route.params;
  const [section, setSection] = useState<'records' | 'places'>('records');

  return (
    <Screen title={t('map.listTitle')}>
      {places && (
        <View className="border-b border-outline bg-surface px-4 py-2">
          <SegmentedControl<typeof section>
            choices={[
              { value: 'records', label: t('map.layers.observations') },
              { value: 'places', label: t('map.places') },
            ]}
            value={section}
            onChange={setSection}
          />
        </View>
      )}
      {places && section === 'places' ? (
        <PlaceList
          extent={{ bounds, camera: places.camera }}
          switches={places.switches}
          speciesId={filters.speciesId}
        />
      ) : (
        <RecordList bounds={bounds} filters={filters} />
      )}
    </Screen>
  );
}
