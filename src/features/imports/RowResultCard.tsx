import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import { formatCoordinates } from '~/features/observations/location/coordinates';
import { useFormat } from '~/hooks/useFormat';

import { describeRowError } from './describeRowError';
import type { AcceptedRow, RowError, RowResult } from './parser/types';

function AcceptedContent({ row, warnings }: AcceptedRow) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Text weight="semibold" numberOfLines={2}>
        {row.name}
      </Text>
      <Text variant="small" tone="secondary">
        {formatDate(row.date, 'longDay')} · {t('records.individuals', { count: row.count })}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="caption" tone="muted">
          {formatCoordinates(row)}
        </Text>
        {warnings.map((warning) => (
          <Badge key={warning} tone="warning" label={t(`imports.warnings.${warning}`)} />
        ))}
      </View>
    </>
  );
}

function ErrorContent({ error }: { error: RowError }) {
  const { t } = useTranslation();
  const { problem, cell } = describeRowError(error, t);
  return (
    <>
      <Text variant="small" weight="semibold" tone="warning">
        {problem}
      </Text>
      <Text variant="small" tone="secondary" numberOfLines={3}>
        {cell}
      </Text>
    </>
  );
}

export function RowResultCard({ result }: { result: RowResult }) {
  const { t } = useTranslation();
  const isAccepted = 'row' in result;
  const { rowNumber } = isAccepted ? result.row : result.error;

  return (
    <Card className="flex-row gap-2.5 p-3">
      <View className="pt-0.5">
        <Icon
          name={isAccepted ? 'checkmark-circle' : 'alert-circle'}
          size={20}
          tone={isAccepted ? 'brand' : 'warning'}
        />
      </View>
      <View className="flex-1">
        {isAccepted ? <AcceptedContent {...result} /> : <ErrorContent error={result.error} />}
      </View>
      <Text variant="caption" tone="muted" className="pt-0.5">
        {t('imports.rowNumber', { rowNumber })}
      </Text>
    </Card>
  );
}
