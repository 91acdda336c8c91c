import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useSpecies } from '~/features/species/useSpecies';
import { useSpeciesName } from '~/features/species/useSpeciesName';

import { DetailHeading } from './DetailHeading';

interface RangeDetailsProps {
  speciesId: string;
  range: Schemas['SpeciesRange'];
  onClose: () => void;
}

export function RangeDetails({
  speciesId,
  range: { origin, source, licence },
  onClose,
}: RangeDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const species = useSpecies(speciesId);
  const name = useSpeciesName(species) ?? '';

  return (
    <>
      <DetailHeading
        picture={<TaxonThumbnail group={species?.group} />}
        title={name}
        subtitle={t('map.layers.range')}
      />
      {origin === 'sample' && (
        <Notice tone="warning" title={t('common.sample')} message={t('map.sampleHint')} />
      )}
      {origin === 'derived' && <Notice message={t('map.derivedRange')} />}
      {origin === 'sourced' && (
        <Text variant="small" tone="muted">
          {t('map.sourceCredit', { source: [source, licence].filter(Boolean).join(' · ') })}
        </Text>
      )}
      <Button
        label={t('map.aboutSpecies')}
        onPress={() => {
          onClose();
          navigation.navigate('SpeciesDetail', { speciesId });
        }}
      />
    </>
  );
}
