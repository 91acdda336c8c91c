import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { useAreaText } from '~/features/map/areas/useAreaText';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import { useFormat } from '~/hooks/useFormat';

export type Target = NonNullable<Schemas['Notification']['target']>;

/** Describes an inbox row's target in the interface language. */
export function useTargetText(target: Target): {
  title: string;
  details: string[];
} {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getAreaName } = useAreaText();
  const speciesName = useSpeciesName(target.kind === 'news' ? null : target.species);

  if (target.kind === 'news') {
    const topicName = t(`library.topics.${target.topic}`);
    return { title: target.title, details: [`${t('alerts.kinds.news')} · ${topicName}`] };
  }

  const areaName = target.area && getAreaName(target.area);
  if (target.kind === 'import') {
    return {
      title: t('alerts.surveyRecords', { count: target.recordCount }),
      details: [compact([speciesName, areaName]).join(' · ') || t('alerts.drawnPlace')],
    };
  }

  return {
    title: speciesName ?? target.freeTextName ?? t('common.groups.unknown'),
    details: compact([
      areaName && target.isObscured ? t('alerts.nearArea', { areaName }) : areaName,
      t('alerts.seenOn', { date: formatDate(target.observedOn) }),
    ]),
  };
}
