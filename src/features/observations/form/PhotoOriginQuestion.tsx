import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Field } from '~/components/forms/Field';
import { Notice } from '~/components/Notice';
import { useFormat } from '~/hooks/useFormat';
import type { Coordinates } from '~/lib/geoJson';

import { formatCoordinates } from '../location/coordinates';
import { useObservationField } from './useObservationField';

/** Keeps an old photo from silently taking the place and time at which it is added. */
export function PhotoOriginQuestion({
  onPlacePin,
}: {
  onPlacePin: (position: Coordinates) => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const origin = useObservationField('photoOrigin');
  const observedAt = useObservationField('observedAt');
  const isDateOnly = useObservationField('isDateOnly');
  if (!origin.value) return null;

  const { position, takenAt } = origin.value;
  const closeQuestion = () => origin.setValue(null);

  function applyOrigin() {
    if (position) onPlacePin(position);
    if (takenAt) {
      observedAt.setValue(takenAt);
      isDateOnly.setValue(false);
    }
    closeQuestion();
  }

  const offeredLines = [
    position
      ? t('observations.photos.place', { place: formatCoordinates(position) })
      : t('observations.photos.confirmPlace'),
    takenAt
      ? t('observations.photos.date', { date: formatDate(takenAt, 'dayAndTime') })
      : t('observations.photos.confirmDate'),
  ];

  return (
    <Field error={origin.error} className="bg-surface px-4 pb-4">
      {position || takenAt ? (
        <Notice
          tone="info"
          icon="image-outline"
          title={t('observations.photos.offerTitle')}
          message={offeredLines.join('\n')}
        >
          <Button isCompact label={t('observations.photos.offerAccept')} onPress={applyOrigin} />
          <Button
            isCompact
            variant="outline"
            label={t('observations.photos.offerDecline')}
            onPress={closeQuestion}
          />
        </Notice>
      ) : (
        <Notice
          tone="info"
          icon="image-outline"
          message={t('observations.photos.confirmPlaceAndDate')}
        >
          <Button
            isCompact
            label={t('observations.photos.confirmAccept')}
            onPress={closeQuestion}
          />
        </Notice>
      )}
    </Field>
  );
}
