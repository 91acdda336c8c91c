import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/forms/Chip';
import { IconTile } from '~/components/IconTile';
import { LinkRow } from '~/components/lists/LinkRow';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { TaxonSilhouette } from '~/components/TaxonSilhouette';
import { TAXON_GROUPS, type TaxonGroup } from '~/lib/taxonGroups';
import { useTheme } from '~/theme/ThemeProvider';

import type { MapFilters } from './mapFilters';

interface TaxonSheetProps extends SheetProps {
  filters: MapFilters;
  onSelectGroup: (group: TaxonGroup | undefined) => void;
  onSearchSpecies: () => void;
}

export function TaxonSheet({ filters, onSelectGroup, onSearchSpecies, ...sheet }: TaxonSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet {...sheet} title={t('map.filters.taxon')}>
      <LinkRow
        label={t('map.filters.oneSpecies')}
        leading={<IconTile icon="search" size={36} />}
        onPress={onSearchSpecies}
      />
      <View className="flex-row flex-wrap gap-x-2 px-4 pt-3">
        <Chip
          label={t('map.filters.allTaxa')}
          isSelected={!filters.group && !filters.speciesId}
          onPress={() => onSelectGroup(undefined)}
        />
        {TAXON_GROUPS.map((group) => {
          const isSelected = filters.group === group;
          const color = isSelected ? colors['on-link'] : undefined;
          return (
            <Chip
              key={group}
              label={t(`common.groups.${group}`)}
              leading={<TaxonSilhouette group={group} size={18} color={color} />}
              isSelected={isSelected}
              onPress={() => onSelectGroup(group)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
