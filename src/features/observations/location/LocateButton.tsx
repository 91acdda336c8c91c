import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { Spinner } from '~/components/Spinner';
import { FLOATING_SHADOW } from '~/theme/colors';

import type { PositionTracking } from './usePositionTracking';

/** Floats above a map. */
export function LocateButton({ tracking }: { tracking: PositionTracking }) {
  const { t } = useTranslation();
  if (tracking.status === 'searching') {
    return (
      <View
        className="h-11 w-11 items-center justify-center rounded-full bg-surface"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Spinner />
      </View>
    );
  }
  return (
    <IconButton
      variant="floating"
      icon="locate"
      label={t('observations.location.useGps')}
      onPress={tracking.start}
    />
  );
}
