import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import type { Coordinates } from '~/lib/geoJson';

import { getSwapSuggestion, isInsideIndia } from './coordinates';

type Props = { position: Coordinates | null; onSwap: (position: Coordinates) => void };

export function OutsideIndiaNotice({ position, onSwap }: Props) {
  const { t } = useTranslation();
  if (!position || isInsideIndia(position)) return null;

  const swappedPosition = getSwapSuggestion(position);
  return (
    <Notice tone="warning" message={t('observations.location.outsideIndia')}>
      {swappedPosition && (
        <Button
          isCompact
          variant="outline"
          icon="swap-horizontal"
          label={t('observations.location.swap')}
          onPress={() => onSwap(swappedPosition)}
          className="max-w-full"
        />
      )}
    </Notice>
  );
}
