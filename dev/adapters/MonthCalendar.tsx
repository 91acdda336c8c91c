import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';

import { formatDate } from '~/lib/dates';

/** Days are YYYY-MM-DD. */
interface Props {
  language: string;
  selectedDay: string;
  minimumDay?: string;
  maximumDay?: string;
  onSelect(day: string): void;
}

export function MonthCalendar({ language, selectedDay, minimumDay, maximumDay, onSelect }: Props) {
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDay)));
  const weekStart = startOfWeek(month);
  const weekdays = eachDayOfInterval({ start: weekStart, end: addDays(weekStart, 6) });

  return (
    <div className="month-calendar">
      <nav>
        <span>{formatDate(format(month, 'yyyy-MM'), language, 'monthAndYear')}</span>
        <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
          ›
        </button>
      </nav>
      {weekdays.map((weekday) => (
        <abbr key={weekday.getDay()}>
          {weekday.toLocaleDateString(language, { weekday: 'narrow' })}
        </abbr>
      ))}
      {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((date) => {
        const day = format(date, 'yyyy-MM-dd');
        return (
          <button
            key={day}
            aria-label={day}
            aria-pressed={day === selectedDay}
            disabled={day < (minimumDay ?? day) || day > (maximumDay ?? day)}
            style={{ gridColumn: date.getDay() + 1 }}
            onClick={() => onSelect(day)}
          >
            {date.getDate()}
          </button>
        );
      })}
    </div>
  );
}
