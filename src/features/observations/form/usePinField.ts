import { useNavigation } from '@react-navigation/native';

import { useScreenResult } from '~/hooks/screenResults';
import { useAdapters } from '~/hooks/useAdapters';
import type { Coordinates } from '~/lib/geoJson';

import { createManualPin, type Pin } from '../location/coordinates';
import { usePositionTracking } from '../location/usePositionTracking';
import { PICKED_PIN } from '../screenResults';
import { useObservationField } from './useObservationField';

/** The user may have moved since an older draft, so its missing pin is not filled in unasked. */
const MAX_AUTOMATIC_PIN_DELAY_MS = 10 * 60_000;

export type PinField = ReturnType<typeof usePinField>;

/** GPS fills an empty pin. Once the user has chosen a position, no fix replaces it. */
export function usePinField() {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { value: pin, setValue, error } = useObservationField('pin');
  const observedAt = useObservationField('observedAt').value;
  const isRecent = clock.now().getTime() - Date.parse(observedAt) <= MAX_AUTOMATIC_PIN_DELAY_MS;
  const tracking = usePositionTracking(setValue, pin === null && isRecent);
  const callerKey = useScreenResult(PICKED_PIN, choosePin);

  function choosePin(chosenPin: Pin) {
    tracking.stop();
    setValue(chosenPin);
  }

  return {
    pin,
    error,
    tracking,
    placePin: (position: Coordinates) => choosePin(createManualPin(position)),
    openPicker: () => navigation.navigate('PinPicker', { callerKey, pin }),
  };
}
