import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useSpecies } from '~/features/species/useSpecies';

type Props = { speciesId: string | null; onPress: () => void };

export function SpeciesChoice({ speciesId, onPress }: Props) {
  const { t } = useTranslation();
  const species = useSpecies(speciesId);
  return (
    <RowGroup title={t('alerts.kinds.species')}>
      {species ? (
        <SpeciesRow
          species={species}
          trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
          onPress={onPress}
        />
      ) : (
        <LinkRow
          label={t('observations.species.search')}
          leading={<IconTile icon="search" size={48} />}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}
