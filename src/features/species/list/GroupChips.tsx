import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { TaxonSilhouette } from '~/components/TaxonSilhouette';
import { countSpeciesByGroup } from '~/db/species/queries';
import { TAXON_GROUPS, type TaxonGroup } from '~/lib/taxonGroups';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useTheme } from '~/theme/ThemeProvider';

type Props = { selectedGroup: TaxonGroup | null; onChange: (group: TaxonGroup | null) => void };

export function GroupChips({ selectedGroup, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: counts } = useDatabaseQuery({
    queryKey: ['species-group-counts'],
    tables: ['species'],
    queryFn: countSpeciesByGroup,
  });

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        count={counts && sum(Object.values(counts))}
        isSelected={selectedGroup === null}
        onPress={() => onChange(null)}
      />
      {TAXON_GROUPS.filter((group) => counts?.[group]).map((group) => {
        const isSelected = group === selectedGroup;
        const color = isSelected ? colors['on-link'] : undefined;
        return (
          <Chip
            key={group}
            label={t(`common.groups.${group}`)}
            count={counts?.[group]}
            leading={<TaxonSilhouette group={group} size={18} color={color} />}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : group)}
          />
        );
      })}
    </ChipRow>
  );
}
