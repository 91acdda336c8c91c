import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { SpeciesCountRow } from '~/features/species/SpeciesCountRow';

import { useRowLimit } from './useRowLimit';

const ROW_LIMIT = 4;

export function SpeciesCounts({ entries }: { entries: Schemas['SpeciesCount'][] }) {
  const { visibleRows, showAllButton } = useRowLimit(entries, ROW_LIMIT);
  return (
    <View className="-mx-4">
      {visibleRows.map((entry) => (
        <SpeciesCountRow key={entry.species.id} isCompact {...entry} />
      ))}
      {showAllButton}
    </View>
  );
}
