import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { MonthChart } from '~/components/charts/MonthChart';
import { Section } from '~/components/layout/Section';
import { Text } from '~/components/Text';
import { LIFE_STAGE_COLORS } from '~/theme/chartColors';
import { useTheme } from '~/theme/ThemeProvider';

/** From the bottom up. Stages start at the axis, where their months are easiest to compare. */
const STACKED_STAGES = [...enumValues.LifeStage, 'none'] as const;

export function MonthsSection({ monthCounts }: { monthCounts: Schemas['SpeciesMonthCount'][] }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();

  if (monthCounts.length === 0) {
    return (
      <Section title={t('species.months')}>
        <Text variant="small" tone="muted">
          {t('species.noRecords')}
        </Text>
      </Section>
    );
  }

  const hasStages = monthCounts.some((entry) => entry.lifeStage !== null);
  const countsByStage = groupBy(monthCounts, (entry) => entry.lifeStage ?? 'none');
  const series = STACKED_STAGES.filter((stage) => stage in countsByStage).map((stage) => ({
    label: t(stage === 'none' ? 'species.noLifeStage' : `observations.lifeStage.${stage}`),
    color: hasStages ? LIFE_STAGE_COLORS[stage][scheme] : colors.brand,
    values: Array.from(
      { length: 12 },
      (_, index) =>
        countsByStage[stage]?.find((entry) => entry.month === index + 1)?.recordCount ?? 0,
    ),
  }));

  return (
    <Section
      title={t('species.months')}
      note={t('species.monthsNote', { count: sumBy(monthCounts, 'recordCount') })}
    >
      <MonthChart series={series} hasLegend={hasStages} />
    </Section>
  );
}
