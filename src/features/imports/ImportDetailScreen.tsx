import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';

import { ImportSummary } from './summary/ImportSummary';

export function ImportDetailScreen({ route }: StaticScreenProps<{ importId: string }>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.detailTitle')}>
      <ImportSummary importId={route.params.importId} />
    </Screen>
  );
}
