import { usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { IconTile } from '~/components/IconTile';
import { AreaSearch } from '~/features/map/areas/AreaSearch';
import { useAreaText } from '~/features/map/areas/useAreaText';
import { toFilterQuery } from '~/features/map/filters/mapFilters';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';
import { useSession } from '~/services/useSession';

import { ExportFilters, type ExportFilterValues } from './ExportFilters';
import { ExportSheet } from './ExportSheet';

type Scope = 'open' | 'own';

const SCOPE_ICONS = { open: 'earth-outline', own: 'person-outline' } as const;

export function ExportScreen({ route }: StaticScreenProps<{ scope?: Scope } | undefined>) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaText();
  const scopes: Scope[] = useSession().status === 'signedIn' ? ['open', 'own'] : ['open'];
  const [chosenScope, setChosenScope] = useState(route.params?.scope ?? 'open');
  const [filters, setFilters] = useState<ExportFilterValues>({});
  const [step, setStep] = useState<'area' | 'species' | 'format' | null>(null);
  const scope = scopes.includes(chosenScope) ? chosenScope : 'open';
  const closeStep = () => setStep(null);
  usePreventRemove(step === 'area', closeStep);

  function changeFilters(changes: ExportFilterValues) {
    setFilters({ ...filters, ...changes });
    closeStep();
  }

  if (step === 'area') {
    return (
      <Screen title={t('exports.area')}>
        <AreaSearch
          onSelect={(area) => changeFilters({ area: { id: area.id, name: getAreaName(area) } })}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('exports.title')}>
      <ScrollContent>
        <RowGroup title={t('exports.scope')}>
          <View role="radiogroup" aria-label={t('exports.scope')}>
            {scopes.map((choice) => (
              <ChoiceRow
                key={choice}
                label={t(`exports.scopes.${choice}`)}
                description={t(`exports.scopeHints.${choice}`)}
                leading={
                  <IconTile
                    icon={SCOPE_ICONS[choice]}
                    tone={choice === scope ? 'info' : 'neutral'}
                    size={40}
                  />
                }
                isSelected={choice === scope}
                onPress={() => setChosenScope(choice)}
              />
            ))}
          </View>
        </RowGroup>
        <ExportFilters filters={filters} onChange={changeFilters} onSearch={setStep} />
      </ScrollContent>
      {step === 'species' ? (
        <SpeciesSearchBar
          onSelect={({ id }) => changeFilters({ speciesId: id, group: undefined })}
          onClose={closeStep}
        />
      ) : (
        <BottomBar>
          <Button label={t('common.continue')} onPress={() => setStep('format')} />
        </BottomBar>
      )}
      <ExportSheet
        selection={{ scope, areaId: filters.area?.id, ...toFilterQuery(filters) }}
        isOpen={step === 'format'}
        onClose={closeStep}
      />
    </Screen>
  );
}
