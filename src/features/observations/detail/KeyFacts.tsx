import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { SEASON_ICONS } from '~/components/seasonIcons';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { getSeason } from '~/lib/dates';

import type { ObservationView } from './observationView';

export function KeyFacts({ observation }: { observation: ObservationView }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { observedAt, isDateOnly, count, lifeStage } = observation;
  const season = getSeason(observedAt);

  return (
    <View className="flex-row flex-wrap gap-y-3">
      <KeyFact
        icon="calendar-outline"
        label={isDateOnly ? t('observations.detail.date') : formatDate(observedAt, 'time')}
        value={formatDate(observedAt)}
      />
      <KeyFact
        icon={SEASON_ICONS[season]}
        label={t('observations.detail.season')}
        value={t(`common.seasons.${season}`)}
      />
      <KeyFact
        icon="apps-outline"
        label={t('observations.detail.count')}
        value={formatNumber(count)}
      />
      {lifeStage && (
        <KeyFact
          icon="leaf-outline"
          label={t('observations.detail.stage')}
          value={t(`observations.lifeStage.${lifeStage}`)}
        />
      )}
    </View>
  );
}

function KeyFact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      accessible
      className={clsx('flex-row items-center gap-2.5 pr-2', isNarrow ? 'w-full' : 'w-1/2')}
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-inset">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="small" weight="semibold">
          {value}
        </Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </View>
  );
}
