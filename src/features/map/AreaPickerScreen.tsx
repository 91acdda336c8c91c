import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '~/components/layout/Screen';
import { useReturnResult } from '~/hooks/screenResults';

import { AreaSearch } from './areas/AreaSearch';
import { PICKED_AREA_ID } from './areas/pickedArea';

type Props = StaticScreenProps<{ title: string; callerKey: string }>;

/** Searches the named areas and returns the id of the chosen one to the caller's screen. */
export function AreaPickerScreen({ route }: Props) {
  const { title, callerKey } = route.params;
  const returnAreaId = useReturnResult(PICKED_AREA_ID, callerKey);

  return (
    <Screen title={title}>
      <AreaSearch onSelect={({ id }) => returnAreaId(id)} />
    </Screen>
  );
}
