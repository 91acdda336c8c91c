import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '~/components/layout/Screen';
import { AreaSearch } from '~/features/map/areas/AreaSearch';
import { useReturnResult, type ScreenResult } from '~/hooks/screenResults';

export const FOUND_AREA_ID: ScreenResult<string> = { paramName: 'foundAreaId', schema: z.string() };

export function InsightsAreaSearchScreen({ route }: StaticScreenProps<{ callerKey: string }>) {
  const { t } = useTranslation();
  const returnAreaId = useReturnResult(FOUND_AREA_ID, route.params.callerKey);
  return (
    <Screen title={t('insights.searchArea')}>
      <AreaSearch onSelect={({ id }) => returnAreaId(id)} />
    </Screen>
  );
}
