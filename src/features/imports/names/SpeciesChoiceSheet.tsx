import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { Row } from '~/components/lists/Row';
import { Sheet } from '~/components/overlays/Sheet';
import { SpeciesRow } from '~/features/species/SpeciesRow';

import type { MatchedSpecies, NameMatch } from './matchNames';

type Props = {
  match: NameMatch;
  isOpen: boolean;
  /** Undefined keeps the name as free text. */
  onChoose: (species: MatchedSpecies | undefined) => void;
  onSearch: () => void;
  onClose: () => void;
};

export function SpeciesChoiceSheet({ match, isOpen, onChoose, onSearch, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={match.name} isOpen={isOpen} onClose={onClose}>
      {match.candidates.map((species) => (
        <SpeciesRow key={species.id} species={species} onPress={() => onChoose(species)} />
      ))}
      <Row
        label={t('imports.names.search')}
        leading={<Icon name="search" size={22} tone="muted" />}
        onPress={onSearch}
      />
      <Row
        label={t('imports.names.keep')}
        leading={<Icon name="text-outline" size={22} tone="muted" />}
        onPress={() => onChoose(undefined)}
      />
    </Sheet>
  );
}
