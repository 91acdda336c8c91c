import { useTranslation } from 'react-i18next';

import { DateField } from '~/components/forms/DateField';
import { useFormat } from '~/hooks/useFormat';
import { getIndiaDay, getIndiaTime, getSeason, toIndiaInstant } from '~/lib/dates';

import { EARLIEST_OBSERVED_AT } from './observationSchema';
import { OptionalSection } from './OptionalSection';
import { useObservationField } from './useObservationField';

export function DateSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { value, setValue, error } = useObservationField('observedAt');
  const isDateOnly = useObservationField('isDateOnly');
  const observedAt = new Date(value);
  const season = t(`common.seasons.${getSeason(observedAt)}`);

  return (
    <OptionalSection
      icon="calendar-outline"
      title={t('observations.date.label')}
      summary={`${formatDate(observedAt, isDateOnly.value ? 'day' : 'dayAndTime')} · ${season}`}
      hasError={error !== undefined}
    >
      <DateField
        label={t('observations.detail.date')}
        hint={t('observations.date.season', { season })}
        error={error}
        value={observedAt}
        minimumDate={EARLIEST_OBSERVED_AT}
        onChange={(date) => setValue(date.toISOString())}
      />
      <DateField
        mode="time"
        label={t('observations.date.time')}
        value={isDateOnly.value ? undefined : observedAt}
        onChange={(time) => {
          // A date-only record gives the picker no value, so `time` can be on another day.
          setValue(toIndiaInstant(getIndiaDay(observedAt), getIndiaTime(time)).toISOString());
          isDateOnly.setValue(false);
        }}
      />
    </OptionalSection>
  );
}
