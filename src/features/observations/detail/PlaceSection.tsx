import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { useOpenMap } from '~/features/map/useOpenMap';
import type { ObscuringReason } from '~/features/sharing/obscuringReason';

import { UNKNOWN_ACCURACY_M } from '../location/coordinates';
import { PositionSummary } from '../location/PositionSummary';
import type { ObservationView } from './observationView';

type Props = { observation: ObservationView; obscuringReason: ObscuringReason | null };

export function PlaceSection({ observation, obscuringReason }: Props) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { lat, lng, isPositionRounded, isOwner, sharing } = observation;
  const pin = { lat, lng, accuracyM: observation.accuracyM ?? UNKNOWN_ACCURACY_M };

  return (
    <Section title={t('observations.detail.place')}>
      <View className="overflow-hidden rounded-xl border border-outline">
        <EmbeddedMap
          accessibilityLabel={t('observations.detail.openMap')}
          pin={pin}
          accuracyM={pin.accuracyM}
          isObscured={isPositionRounded}
          onPress={() => openMap({ lat, lng })}
        />
      </View>
      {isPositionRounded ? (
        <Notice icon="eye-off-outline" message={t('observations.obscured.viewer')} />
      ) : (
        <PositionSummary pin={pin} isImported={observation.sourceDataset !== null} />
      )}
      {isOwner && sharing !== 'private' && obscuringReason && (
        <Notice
          tone="info"
          icon="eye-off-outline"
          message={t(`observations.obscured.${obscuringReason}`)}
        />
      )}
    </Section>
  );
}
