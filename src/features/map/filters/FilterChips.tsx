import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { ChoiceSheet } from '~/components/overlays/ChoiceSheet';
import { SEASONS } from '~/lib/dates';

import { DateRangeSheet } from './DateRangeSheet';
import { hasFilters, type MapFilters } from './mapFilters';
import { TaxonSheet } from './TaxonSheet';
import { useDateRangeText } from './useDateRangeText';

interface FilterChipsProps {
  filters: MapFilters;
  /** The name of `filters.speciesId`. */
  speciesName: string | undefined;
  onChange: (filters: MapFilters) => void;
  onSearchSpecies: () => void;
}

export function FilterChips({ filters, speciesName, onChange, onSearchSpecies }: FilterChipsProps) {
  const { t } = useTranslation();
  const dateRangeText = useDateRangeText(filters);
  const [openSheet, setOpenSheet] = useState<'taxon' | 'dates' | 'season' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { group, season } = filters;

  const chips = [
    {
      sheet: 'taxon',
      value: speciesName ?? (group && t(`common.groups.${group}`)),
      defaultLabel: t('map.filters.allTaxa'),
    },
    { sheet: 'dates', value: dateRangeText, defaultLabel: t('map.filters.anyTime') },
    {
      sheet: 'season',
      value: season && t(`common.seasons.${season}`),
      defaultLabel: t('map.filters.allSeasons'),
    },
  ] as const;

  return (
    <>
      <ChipRow>
        {hasFilters(filters) && (
          <Chip isFloating icon="close" label={t('common.clear')} onPress={() => onChange({})} />
        )}
        {chips.map(({ sheet, value, defaultLabel }) => (
          <Chip
            key={sheet}
            isFloating
            label={value ?? defaultLabel}
            isSelected={value !== undefined}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet(sheet)}
          />
        ))}
      </ChipRow>
      <TaxonSheet
        isOpen={openSheet === 'taxon'}
        onClose={closeSheet}
        filters={filters}
        onSelectGroup={(selectedGroup) => {
          closeSheet();
          onChange({ ...filters, group: selectedGroup, speciesId: undefined });
        }}
        onSearchSpecies={() => {
          closeSheet();
          onSearchSpecies();
        }}
      />
      <DateRangeSheet
        isOpen={openSheet === 'dates'}
        onClose={closeSheet}
        range={filters}
        onChange={(range) => onChange({ ...filters, ...range })}
      />
      <ChoiceSheet
        isOpen={openSheet === 'season'}
        onClose={closeSheet}
        title={t('map.filters.season')}
        choices={[
          { value: null, label: t('map.filters.allSeasons') },
          ...SEASONS.map((value) => ({ value, label: t(`common.seasons.${value}`) })),
        ]}
        value={season ?? null}
        onChange={(value) => onChange({ ...filters, season: value ?? undefined })}
      />
    </>
  );
}
