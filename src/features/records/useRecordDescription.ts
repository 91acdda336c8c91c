import { useTranslation } from 'react-i18next';

import type { OwnRecord } from '~/db/recordTypes';
import { useSpecies } from '~/features/species/useSpecies';
import { useFormat } from '~/hooks/useFormat';
import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName } from '~/lib/species';
import type { TaxonGroup } from '~/lib/taxonGroups';

interface RecordDescription {
  title: string;
  isTitleItalic: boolean;
  /** Null when the title is the scientific name, or the record has no species. */
  scientificName: string | null;
  facts: string;
  group: TaxonGroup | null;
}

/** The text that names a record in a list. */
export function useRecordDescription(record: OwnRecord): RecordDescription {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const language = useLanguage();
  const listedSpecies = useSpecies(record.kind === 'observation' ? record.speciesId : null);

  if (record.kind === 'annotation') {
    const facts = `${t(`annotations.category.${record.category}`)} · ${t(`annotations.shape.${record.geometry.type}`)}`;
    return { title: record.title, isTitleItalic: false, scientificName: null, facts, group: null };
  }

  // A record from another phone can name a species that this phone's list does not have yet.
  const serverSpecies = record.serverCopy?.species;
  const species = listedSpecies ?? (serverSpecies?.id === record.speciesId ? serverSpecies : null);
  const title = species ? getSpeciesName(species, language) : (record.freeTextName ?? '');
  const isTitleItalic = title === species?.scientificName;
  const facts = [
    !record.isDateOnly && formatDate(record.observedAt, 'time'),
    record.count > 1 && t('records.individuals', { count: record.count }),
  ];

  return {
    title,
    isTitleItalic,
    scientificName: species && !isTitleItalic ? species.scientificName : null,
    facts: facts.filter(Boolean).join(' · '),
    group: species?.group ?? null,
  };
}
