import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '~/components/Button';
import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { Field } from '~/components/forms/Field';
import { TextField } from '~/components/forms/TextField';
import { Icon } from '~/components/Icon';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { TaxonSilhouette } from '~/components/TaxonSilhouette';
import { Text } from '~/components/Text';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useRecentSpecies } from '~/features/species/useRecentSpecies';
import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName, type Species } from '~/lib/species';

import { useObservationField } from './useObservationField';

type Props = {
  species: Species | null | undefined;
  /** Says what others will not see of a record of this species. */
  obscuringMessage: string | undefined;
  onSearch: () => void;
  onSelect: (species: Species) => void;
};

export function SpeciesSection({ species, obscuringMessage, onSearch, onSelect }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const recentSpecies = useRecentSpecies();
  const name = useObservationField('freeTextName');
  const isDescribing = !species && name.value !== null;
  const isBlank = !species && name.value === null;

  return (
    <Section>
      <View className="-my-2.5 min-h-11 flex-row items-center">
        <Text role="heading" weight="semibold" className="flex-1">
          {t('observations.species.title')}
        </Text>
        {isBlank && (
          <Button
            isCompact
            variant="link"
            label={t('observations.species.unknown')}
            onPress={() => name.setValue('')}
            className="-mr-3 max-w-[50%]"
          />
        )}
      </View>
      {species ? (
        <View className="-mx-4 -my-2 overflow-hidden">
          <View className="-mb-px">
            <SpeciesRow
              species={species}
              onPress={onSearch}
              trailing={
                <Text variant="small" weight="semibold" tone="link">
                  {t('observations.species.change')}
                </Text>
              }
            />
          </View>
        </View>
      ) : (
        <Field error={isDescribing ? undefined : name.error}>
          <SearchButton onPress={onSearch} />
        </Field>
      )}
      {isBlank && recentSpecies.length > 0 && (
        <View className="-mx-4 -my-2">
          <ChipRow>
            {recentSpecies.map((recent) => (
              <Chip
                key={recent.id}
                label={getSpeciesName(recent, language)}
                leading={<TaxonSilhouette group={recent.group} size={18} />}
                onPress={() => onSelect(recent)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {isDescribing && (
        <TextField
          label={t('observations.species.describe')}
          placeholder={t('observations.species.describePlaceholder')}
          value={name.value ?? ''}
          error={name.error}
          onChangeText={name.setValue}
        />
      )}
      {obscuringMessage && <Notice tone="info" icon="eye-off-outline" message={obscuringMessage} />}
    </Section>
  );
}

/** Looks like a search field. It opens `SpeciesSearchBar` above the keyboard. */
function SearchButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2 rounded-3xl bg-inset px-4 py-2 active:bg-pressed"
    >
      <Icon name="search" tone="muted" />
      <Text tone="muted" className="flex-1">
        {t('observations.species.search')}
      </Text>
    </Pressable>
  );
}
