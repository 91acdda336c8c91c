import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { LinkRow } from '~/components/lists/LinkRow';
import { Row } from '~/components/lists/Row';
import { RowGroup } from '~/components/lists/RowGroup';
import { DateRangeSheet } from '~/features/map/filters/DateRangeSheet';
import type { MapFilters } from '~/features/map/filters/mapFilters';
import { TaxonSheet } from '~/features/map/filters/TaxonSheet';
import { useDateRangeText } from '~/features/map/filters/useDateRangeText';
import { useSpecies } from '~/features/species/useSpecies';
import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName } from '~/lib/species';

export type ExportFilterValues = MapFilters & { area?: { id: string; name: string } };

type Props = {
  filters: ExportFilterValues;
  onChange: (changes: ExportFilterValues) => void;
  onSearch: (subject: 'area' | 'species') => void;
};

export function ExportFilters({ filters, onChange, onSearch }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'taxon' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { area, group, speciesId } = filters;
  const species = useSpecies(speciesId ?? null);
  const dateRangeText = useDateRangeText(filters);
  const groupName = group ? t(`common.groups.${group}`) : t('map.filters.allTaxa');
  const areaIcon = <Icon name="location-outline" size={22} tone="muted" />;

  return (
    <RowGroup title={t('exports.filters')}>
      {area ? (
        <Row
          label={area.name}
          leading={areaIcon}
          trailing={
            <IconButton
              icon="close"
              label={t('common.clear')}
              onPress={() => onChange({ area: undefined })}
            />
          }
        />
      ) : (
        <LinkRow
          label={t('exports.area')}
          value={t('exports.anyArea')}
          leading={areaIcon}
          onPress={() => onSearch('area')}
        />
      )}
      <LinkRow
        label={t('map.filters.dates')}
        value={dateRangeText ?? t('map.filters.anyTime')}
        leading={<Icon name="calendar-outline" size={22} tone="muted" />}
        onPress={() => setOpenSheet('dates')}
      />
      <LinkRow
        label={t('map.filters.taxon')}
        value={species ? getSpeciesName(species, language) : groupName}
        leading={<Icon name="leaf-outline" size={22} tone="muted" />}
        onPress={() => setOpenSheet('taxon')}
      />
      <DateRangeSheet
        isOpen={openSheet === 'dates'}
        onClose={closeSheet}
        range={filters}
        onChange={onChange}
      />
      <TaxonSheet
        isOpen={openSheet === 'taxon'}
        onClose={closeSheet}
        filters={filters}
        onSelectGroup={(selectedGroup) => {
          closeSheet();
          onChange({ group: selectedGroup, speciesId: undefined });
        }}
        onSearchSpecies={() => {
          closeSheet();
          onSearch('species');
        }}
      />
    </RowGroup>
  );
}
