import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { AreaSearch } from '~/features/map/areas/AreaSearch';
import { useReturnResult } from '~/hooks/screenResults';

import { CHOSEN_AREA_ID } from './form/chosenArea';

export function AlertAreaSearchScreen({ route }: StaticScreenProps<{ callerKey: string }>) {
  const { t } = useTranslation();
  const returnAreaId = useReturnResult(CHOSEN_AREA_ID, route.params.callerKey);
  return (
    <Screen title={t('alerts.namedArea')}>
      <AreaSearch onSelect={({ id }) => returnAreaId(id)} />
    </Screen>
  );
}
