import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/Text';

import { formatCoordinates, isMeasuredPin, type Pin } from './coordinates';

/** `isImported`: the source gave the position, so an unknown accuracy does not mean "by hand". */
export function PositionSummary({ pin, isImported = false }: { pin: Pin; isImported?: boolean }) {
  const { t } = useTranslation();
  const isMeasured = isMeasuredPin(pin);

  return (
    <View accessible className="shrink grow">
      <Text selectable variant="small" weight="semibold">
        {formatCoordinates(pin)}
      </Text>
      {(isMeasured || !isImported) && (
        <Text variant="small" tone="muted">
          {isMeasured
            ? t('observations.location.accuracy', { meters: Math.ceil(pin.accuracyM) })
            : t('observations.location.manual')}
        </Text>
      )}
    </View>
  );
}
