import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Section } from '~/components/layout/Section';
import { Skeleton } from '~/components/states/Skeleton';
import { Text } from '~/components/Text';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { useOpenMap } from '~/features/map/useOpenMap';

import { useSpeciesRange } from '../useSpeciesRange';

const MAP_HEIGHT = 240;

export function RangeSection({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { data: range, error } = useSpeciesRange(speciesId);
  const showOnMap = () => openMap({ speciesId });

  const notes = {
    derived: t('map.derivedRange'),
    sample: t('map.sampleHint'),
    sourced: t('species.source', {
      source: [range?.source, range?.licence].filter(Boolean).join(' · '),
    }),
    none: t('species.noRange'),
  };

  return (
    <Section title={t('species.range')}>
      {!range && !error && (
        <Skeleton>
          <View className="rounded-xl bg-pressed" style={{ height: MAP_HEIGHT }} />
        </Skeleton>
      )}
      {range?.geometry && (
        <View className="overflow-hidden rounded-xl border border-outline">
          <EmbeddedMap
            accessibilityLabel={t('map.layers.range')}
            height={MAP_HEIGHT}
            geometry={range.geometry}
            onPress={showOnMap}
          />
        </View>
      )}
      {(range || error) && (
        <Text variant={range?.geometry ? 'caption' : 'small'} tone="muted">
          {range ? notes[range.origin] : getErrorMessage(error, t)}
        </Text>
      )}
      <Button
        variant="tonal"
        icon="map-outline"
        label={t('species.seeOnMap')}
        onPress={showOnMap}
      />
    </Section>
  );
}
