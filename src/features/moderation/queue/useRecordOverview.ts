import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import type { IconName } from '~/components/Icon';
import type { RecordKind } from '~/db/recordTypes';
import { CATEGORY_ICONS } from '~/features/annotations/annotationIcons';
import { toServerView } from '~/features/observations/detail/observationView';
import type { CreditedPhoto } from '~/features/observations/photos/PhotoPager';
import { useFormat } from '~/hooks/useFormat';
import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName } from '~/lib/species';
import type { TaxonGroup } from '~/lib/taxonGroups';

/** What the Review Queue shows of either kind of record. */
export interface RecordOverview {
  kind: RecordKind;
  id: string;
  title: string;
  facts: string[];
  /** The owner's own texts, as far as the curator may read them. */
  texts: string[];
  photos: CreditedPhoto[];
  group?: TaxonGroup;
  /** Set for an annotation. */
  icon?: IconName;
  isObscured: boolean;
  isSample: boolean;
}

function removeBlanks(texts: (string | null)[]): string[] {
  return texts.flatMap((text) => text || []);
}

export function useRecordOverview(record: Schemas['Review']['record']): RecordOverview {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const language = useLanguage();

  if (record.kind === 'annotation') {
    const { annotation } = record;
    const categoryName = t(`annotations.category.${annotation.category}`);
    return {
      ...annotation,
      kind: record.kind,
      title: annotation.title ?? categoryName,
      facts: removeBlanks([annotation.title && categoryName, annotation.authorName]),
      texts: removeBlanks([annotation.note]),
      photos: [],
      icon: CATEGORY_ICONS[annotation.category],
    };
  }

  const { observation } = record;
  const { species, count } = observation;
  return {
    ...observation,
    kind: record.kind,
    title: species ? getSpeciesName(species, language) : (observation.freeTextName ?? ''),
    facts: removeBlanks([
      formatDate(observation.observedOn),
      t('map.individualCount', { count }),
      observation.observerName,
    ]),
    texts: removeBlanks([observation.notes, observation.localKnowledge]),
    photos: toServerView(observation).photos,
    group: species?.group,
  };
}
