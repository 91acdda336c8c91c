import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Field } from '~/components/forms/Field';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { LocateButton } from '../location/LocateButton';
import { OutsideIndiaNotice } from '../location/OutsideIndiaNotice';
import { PositionSummary } from '../location/PositionSummary';
import { TrackingNotice } from '../location/TrackingNotice';
import type { PinField } from './usePinField';

const MAP_HEIGHT = 148;
const COARSE_ACCURACY_M = 200;

export function LocationSection({ field }: { field: PinField }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { pin, error, tracking, placePin, openPicker } = field;
  const isSearching = tracking.status === 'searching';
  const isCoarse = pin !== null && pin.accuracyM > COARSE_ACCURACY_M;

  return (
    <Section title={t('observations.location.title')}>
      <Field error={error && isSearching ? t('observations.errors.locationPending') : error}>
        {/* The small map opens the picker: dragging it here would compete with scrolling. */}
        <View className="overflow-hidden rounded-xl border border-outline">
          <EmbeddedMap
            accessibilityLabel={t('observations.detail.openMap')}
            height={MAP_HEIGHT}
            pin={pin}
            accuracyM={pin?.accuracyM}
            onPress={openPicker}
          />
          <View className="absolute right-2 top-2">
            <LocateButton tracking={tracking} />
          </View>
        </View>
        <View className={clsx('mt-1.5', isNarrow ? 'gap-2' : 'flex-row items-center gap-3')}>
          {pin ? (
            <PositionSummary pin={pin} />
          ) : (
            <Text variant="small" tone="muted" className="shrink grow">
              {t(isSearching ? 'observations.location.searching' : 'observations.location.none')}
            </Text>
          )}
          <Button
            isCompact
            variant={pin || isSearching ? 'outline' : 'primary'}
            icon="location-outline"
            label={t(pin ? 'observations.location.move' : 'observations.location.place')}
            onPress={openPicker}
            className={isNarrow ? undefined : 'max-w-[50%]'}
          />
        </View>
      </Field>
      <TrackingNotice status={tracking.status} />
      {isCoarse && !isSearching && (
        <Notice tone="warning" message={t('observations.location.imprecise')} />
      )}
      <OutsideIndiaNotice position={pin} onSwap={placePin} />
    </Section>
  );
}
