export interface TimeOfDay {
  secondOfDay: number;
  /** Null for local time. */
  offsetMinutes: number | null;
}

const TIME =
  /^(\d{1,2})(?:[:.]?(\d{2})(?::?(\d{2})(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?|hrs?\.?)? ?(?:(z|utc|gmt|ist)? ?(?:([+-])(\d{2}):?(\d{2})?)?)$/;

/** Offsets in use end in these minutes. Anything else is the end of a range such as 10:00-10:20. */
const OFFSET_MINUTES = ['00', '30', '45'];

/** Parses normalised text such as "07:15 am", "0715 hrs" or "16:00:00+05:30". */
export function parseTime(text: string): TimeOfDay | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, secondText, meridiem, zone, sign, offsetHour, offsetMinute] =
    match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (!minuteText && !meridiem) return null;
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const secondOfDay = hourOfDay * 3600 + minute * 60 + second;
  if (!sign) return { secondOfDay, offsetMinutes: zone && zone !== 'ist' ? 0 : null };

  // "10:00-11:00" is a range: a negative offset is accepted only after seconds or a zone name.
  const isRange = sign === '-' && !secondText && !zone;
  if (isRange || Number(offsetHour) > 14 || !OFFSET_MINUTES.includes(offsetMinute ?? '00')) {
    return null;
  }
  const magnitude = Number(offsetHour) * 60 + Number(offsetMinute ?? 0);
  return { secondOfDay, offsetMinutes: sign === '-' ? -magnitude : magnitude };
}
