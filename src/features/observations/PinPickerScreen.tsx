import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { useReturnResult } from '~/hooks/screenResults';
import type { Coordinates } from '~/lib/geoJson';

import { createManualPin, formatDegrees, type Pin } from './location/coordinates';
import { createCoordinateSchema } from './location/coordinateSchema';
import { LocateButton } from './location/LocateButton';
import { MapHint } from './location/MapHint';
import { OutsideIndiaNotice } from './location/OutsideIndiaNotice';
import { TrackingNotice } from './location/TrackingNotice';
import { usePositionTracking } from './location/usePositionTracking';
import { PICKED_PIN } from './screenResults';

/** The numeric keypad of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const COORDINATE_FIELDS = [
  { name: 'lat', labelKey: 'observations.location.latitude' },
  { name: 'lng', labelKey: 'observations.location.longitude' },
] as const;

function toFieldValues(pin: Pin | null) {
  return pin ? { lat: formatDegrees(pin.lat), lng: formatDegrees(pin.lng) } : { lat: '', lng: '' };
}

type Props = StaticScreenProps<{ callerKey: string; pin: Pin | null }>;

export function PinPickerScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const returnPin = useReturnResult(PICKED_PIN, params.callerKey);
  const [pin, setPin] = useState(params.pin);
  const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
  const schema = createCoordinateSchema(t);
  const form = useForm({ defaultValues: toFieldValues(params.pin), resolver: zodResolver(schema) });
  const tracking = usePositionTracking(showPin);

  function showPin(nextPin: Pin) {
    setPin(nextPin);
    form.reset(toFieldValues(nextPin));
  }

  function placePin(position: Coordinates) {
    tracking.stop();
    showPin(createManualPin(position));
  }

  function applyTypedText(name: 'lat' | 'lng', text: string) {
    tracking.stop();
    form.setValue(name, text, { shouldValidate: form.formState.isSubmitted });
    const { data: position } = schema.safeParse(form.getValues());
    if (position) setPin(createManualPin(position));
  }

  const confirmPin = form.handleSubmit((position) => returnPin(pin ?? createManualPin(position)));

  return (
    <Screen title={t('observations.location.place')}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}
      >
        <EmbeddedMap
          accessibilityLabel={t('observations.location.pickerHint')}
          height={mapHeight}
          pin={pin}
          accuracyM={pin?.accuracyM}
          onPinChange={placePin}
        />
        <View pointerEvents="box-none" className="absolute inset-x-3 top-3 gap-2">
          <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2">
            <MapHint text={t('observations.location.pickerHint')} />
            <LocateButton tracking={tracking} />
          </View>
          <TrackingNotice status={tracking.status} />
        </View>
      </View>
      <BottomBar className="gap-3 px-4 py-3">
        <OutsideIndiaNotice position={pin} onSwap={placePin} />
        <View className="flex-row gap-3">
          {COORDINATE_FIELDS.map(({ name, labelKey }) => (
            <ControlledTextField
              key={name}
              control={form.control}
              name={name}
              label={t(labelKey)}
              keyboardType={KEYBOARD_TYPE}
              onChangeText={(text) => applyTypedText(name, text)}
              className="flex-1"
            />
          ))}
        </View>
        <Button label={t('observations.location.confirm')} onPress={confirmPin} />
      </BottomBar>
    </Screen>
  );
}
