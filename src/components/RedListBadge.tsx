import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RedListStatus } from '~/lib/species';
import { RED_LIST_COLORS } from '~/theme/redListColors';

import { Text } from './Text';

type Props = { status: RedListStatus; isSpelledOut?: boolean };

export function RedListBadge({ status, isSpelledOut = false }: Props) {
  const { t } = useTranslation();
  const { fill, text } = RED_LIST_COLORS[status];
  const categoryName = t(`common.redList.${status}`);
  return (
    <View
      accessible
      role="img"
      aria-label={categoryName}
      className="max-w-full rounded-md px-1.5 py-0.5"
      style={{ backgroundColor: fill }}
    >
      <Text variant="caption" weight="semibold" style={{ color: text }}>
        {isSpelledOut ? `${status} · ${categoryName}` : status}
      </Text>
    </View>
  );
}
