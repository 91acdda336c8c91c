import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '~/theme/colors';
import { useTheme } from '~/theme/ThemeProvider';

export function Spinner({ tone = 'brand' }: { tone?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} />;
}
