import { useState } from 'react';

import type { DateTimePickerProps } from '~/adapters/date-time-picker/types';
import { formatDate, getIndiaDay, getIndiaTime, toIndiaInstant } from '~/lib/dates';

import { MonthCalendar } from './MonthCalendar';
import { SystemDialog } from './SystemDialog';

export function PreviewPickerDialog(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const [language = 'en'] = props.locale.split('-');
  const [day, setDay] = useState(getIndiaDay(value));
  const [time, setTime] = useState(getIndiaTime(value));
  const selection = toIndiaInstant(day, time);

  return (
    <SystemDialog
      title={formatDate(selection, language, 'longDay')}
      confirmLabel={props.confirmLabel}
      cancelLabel={props.cancelLabel}
      onConfirm={() => props.onConfirm(selection)}
      onCancel={props.onCancel}
    >
      {mode === 'date' ? (
        <MonthCalendar
          language={language}
          selectedDay={day}
          minimumDay={minimumDate && getIndiaDay(minimumDate)}
          maximumDay={maximumDate && getIndiaDay(maximumDate)}
          onSelect={setDay}
        />
      ) : (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => setTime(event.target.value || time)}
        />
      )}
    </SystemDialog>
  );
}
