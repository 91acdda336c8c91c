import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { STATUS_TONES, type StatusTone } from '~/components/tones';
import { useFormat } from '~/hooks/useFormat';

type TileProps = { count: number; label: string; icon: IconName; tone: StatusTone };

function CountTile({ count, label, icon, tone }: TileProps) {
  const { formatNumber } = useFormat();
  const { fillClassName, textTone } = STATUS_TONES[count === 0 ? 'neutral' : tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(count)}`}
      className={`flex-1 rounded-2xl px-4 py-2.5 ${fillClassName}`}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="display" tone={textTone}>
          {formatNumber(count)}
        </Text>
        <Icon name={icon} size={22} tone={textTone} />
      </View>
      <Text variant="small" tone={textTone}>
        {label}
      </Text>
    </View>
  );
}

type Props = { acceptedLabel: string; acceptedCount: number; skippedCount: number };

export function RowCounts({ acceptedLabel, acceptedCount, skippedCount }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <CountTile
        count={acceptedCount}
        label={acceptedLabel}
        icon="checkmark-circle"
        tone="success"
      />
      <CountTile
        count={skippedCount}
        label={t('imports.summary.skipped')}
        icon="alert-circle"
        tone="warning"
      />
    </View>
  );
}
