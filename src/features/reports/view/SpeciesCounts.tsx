import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Text } from '~/components/Text';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useFormat } from '~/hooks/useFormat';

import { useRowLimit } from './useRowLimit';

const ROW_LIMIT = 4;

export function SpeciesCounts({ entries }: { entries: Schemas['SpeciesCount'][] }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { visibleRows, showAllButton } = useRowLimit(entries, ROW_LIMIT);
  return (
    <View className="-mx-4">
      {visibleRows.map(({ species, recordCount }) => (
        <SpeciesRow
          key={species.id}
          isCompact
          species={species}
          trailing={
            <Text weight="semibold" className="min-w-7 text-right">
              {formatNumber(recordCount)}
            </Text>
          }
          onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
        />
      ))}
      {showAllButton}
    </View>
  );
}
