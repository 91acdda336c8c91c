import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import type { Schemas } from '~/api/schemas';
import { getIndiaDay, type Season } from '~/lib/dates';
import { TAXON_GROUPS } from '~/lib/taxonGroups';

import { buildDateCell, buildNumberCell, listSpeciesCells, listSpeciesColumns } from './cells';
import { describeArea } from './scopeText';
import type { DocumentLocale, DocumentSection, ReportDocument } from './types';

type Register = Schemas['SpeciesRegister'];

export function formatSeasons(seasons: Season[], { t }: DocumentLocale): string {
  return seasons.map((season) => t(`common.seasons.${season}`)).join(', ');
}

export function buildRegisterTotals(
  { entries, unidentifiedCount }: Register,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const recordCount = sumBy(entries, (entry) => entry.recordCount) + unidentifiedCount;
  const figures = [
    { label: t('insights.species'), ...buildNumberCell(entries.length, locale) },
    { label: t('insights.records'), ...buildNumberCell(recordCount, locale) },
    { label: t('insights.effort.unidentified'), ...buildNumberCell(unidentifiedCount, locale) },
  ];
  return {
    blocks: [{ kind: 'tiles', figures, isPrimary: true }],
    note: t('reports.register.note'),
  };
}

function listGroupSections({ entries }: Register, locale: DocumentLocale): DocumentSection[] {
  const { t } = locale;
  const columns = [
    ...listSpeciesColumns(locale),
    { label: t('reports.register.seasons') },
    { label: t('reports.register.firstRecord'), isNumeric: true },
    { label: t('reports.register.lastRecord'), isNumeric: true },
  ];
  return TAXON_GROUPS.flatMap((group) => {
    const rows = entries
      .filter(({ species }) => species.group === group)
      .map((entry) => [
        ...listSpeciesCells(entry.species, locale),
        { text: formatSeasons(entry.seasons, locale) },
        buildDateCell(entry.firstObservedOn, locale),
        buildDateCell(entry.lastObservedOn, locale),
      ]);
    if (rows.length === 0) return [];
    return {
      title: t(`common.groups.${group}`),
      blocks: [{ kind: 'table', table: { columns, rows } }],
    };
  });
}

export function buildRegisterDocument(register: Register, locale: DocumentLocale): ReportDocument {
  const { t } = locale;
  const { projectName, communityName, area, computedAt } = register;
  return {
    title: `${t('reports.register.title')}: ${projectName}`,
    outline: area?.outline,
    facts: compact([
      communityName && { label: t('reports.register.community'), text: communityName },
      area && { label: t('insights.method.area'), text: describeArea(area, locale) },
      { label: t('insights.method.computedOn'), ...buildDateCell(getIndiaDay(computedAt), locale) },
    ]),
    sections: [buildRegisterTotals(register, locale), ...listGroupSections(register, locale)],
  };
}
