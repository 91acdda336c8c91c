import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { ChoiceSheet } from '~/components/overlays/ChoiceSheet';
import { TaxonSilhouette } from '~/components/TaxonSilhouette';
import { formatPeriod } from '~/features/reports/document/scopeText';
import { useDocumentLocale } from '~/features/reports/document/useDocumentLocale';
import { TAXON_GROUPS, type TaxonGroup } from '~/lib/taxonGroups';

import { PeriodSheet } from './PeriodSheet';
import type { InsightsSelection } from './selection';

type Props = {
  selection: InsightsSelection;
  onChange: (selection: InsightsSelection) => void;
  onChangeArea: () => void;
};

export function SelectionChips({ selection, onChange, onChangeArea }: Props) {
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  const [openSheet, setOpenSheet] = useState<'period' | 'taxon' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { period, taxon } = selection;
  const taxonChoices = TAXON_GROUPS.map((group) => ({
    value: group,
    label: t(`common.groups.${group}`),
    leading: <TaxonSilhouette group={group} size={24} />,
  }));

  return (
    <View className="border-b border-outline bg-surface">
      <ChipRow>
        <Chip
          trailingIcon="chevron-down"
          label={t('insights.method.area')}
          onPress={onChangeArea}
        />
        <Chip
          trailingIcon="chevron-down"
          label={
            typeof period === 'string'
              ? t(`insights.periods.${period}`)
              : formatPeriod(period, locale)
          }
          onPress={() => setOpenSheet('period')}
        />
        <Chip
          trailingIcon="chevron-down"
          label={t(taxon ? `common.groups.${taxon}` : 'map.filters.allTaxa')}
          isSelected={taxon !== undefined}
          onPress={() => setOpenSheet('taxon')}
        />
      </ChipRow>
      <PeriodSheet
        isOpen={openSheet === 'period'}
        onClose={closeSheet}
        period={period}
        onChange={(choice) => onChange({ ...selection, period: choice })}
      />
      <ChoiceSheet<TaxonGroup | undefined>
        isOpen={openSheet === 'taxon'}
        onClose={closeSheet}
        title={t('insights.method.group')}
        choices={[{ value: undefined, label: t('map.filters.allTaxa') }, ...taxonChoices]}
        value={taxon}
        onChange={(choice) => onChange({ ...selection, taxon: choice })}
      />
    </View>
  );
}
