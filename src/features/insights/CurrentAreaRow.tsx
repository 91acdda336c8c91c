import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Row } from '~/components/lists/Row';
import { useToast } from '~/components/overlays/ToastProvider';
import { Spinner } from '~/components/Spinner';
import { useUserPosition } from '~/features/map/controls/useUserPosition';
import { useErrorToast } from '~/hooks/useErrorToast';
import type { Coordinates } from '~/lib/geoJson';
import { useServices } from '~/services/useServices';

/** Finds the district at the user's position. A second tap cancels the search. */
export function CurrentAreaRow({ onFound }: { onFound: (areaId: string) => void }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const lookup = useMutation({
    mutationFn: ({ lat, lng }: Coordinates) =>
      api.request((client) => client.GET('/areas/at-point', { params: { query: { lat, lng } } })),
  });

  const { tracking } = useUserPosition((position) => {
    lookup.mutate(position, {
      onSuccess: ({ items }) => {
        const district = items.find(({ kind }) => kind === 'district');
        if (district) onFound(district.id);
        else showToast({ message: t('insights.noAreaHere') });
      },
      onError: showError,
    });
  });
  // The first fix is accurate enough for a district.
  const stopTracking = useEffectEvent(tracking.stop);
  useEffect(() => stopTracking(), [lookup.submittedAt]);
  const isSearching = tracking.status === 'searching';

  return (
    <Row
      label={t('insights.whereIAm')}
      aria-busy={isSearching || lookup.isPending}
      leading={<IconTile icon="locate-outline" size={40} />}
      trailing={
        isSearching || lookup.isPending ? (
          <Spinner />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )
      }
      onPress={isSearching ? tracking.stop : tracking.start}
    />
  );
}
