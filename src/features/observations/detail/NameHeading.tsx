import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RedListBadge } from '~/components/RedListBadge';
import { Text } from '~/components/Text';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import type { NamedSpecies, Species } from '~/lib/species';

type Props = {
  species: (NamedSpecies & Pick<Species, 'status'>) | null;
  freeTextName: string | null;
  /** Follow the Red List badge. */
  badges: ReactNode;
};

export function NameHeading({ species, freeTextName, badges }: Props) {
  const { t } = useTranslation();
  const name = useSpeciesName(species) ?? freeTextName;
  const isScientificName = name === species?.scientificName;

  return (
    <View className="gap-2.5">
      <View>
        <Text role="heading" variant="title" isItalic={isScientificName}>
          {name}
        </Text>
        {!isScientificName && name !== null && (
          <Text tone="muted" isItalic={species !== null}>
            {species?.scientificName ?? t('observations.species.unidentified')}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {species && species.status !== 'NE' && (
          <RedListBadge status={species.status} isSpelledOut />
        )}
        {badges}
      </View>
    </View>
  );
}
