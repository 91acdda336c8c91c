import { fieldLimits } from '~/api/generated/limits';

import { normalizeValue } from './cells';

/** 1,200, 1,00,000 or 1 200. "1.200" could also be a fraction, so it is not read. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}$/;
const EXPONENT_FORM = /^\d(\.\d+)?e\+?\d{1,2}$/;
const INTEGER = /^[+-]?\d+([.,]0{1,2})?$/;

/** A blank or X means present but not counted. 0 is an absence. */
export function parseCount(
  cell: string,
): number | 'absent' | 'count_unreadable' | 'count_out_of_range' {
  const text = normalizeValue(cell);
  if (text === '' || text === 'x') return 1;
  const plainText = EXPONENT_FORM.test(text) ? String(Number(text)) : text;
  const digits = GROUPED_INTEGER.test(plainText) ? plainText.replace(/[, ]/g, '') : plainText;
  if (!INTEGER.test(digits)) return 'count_unreadable';

  const count = Number.parseInt(digits, 10);
  const { minimum, maximum } = fieldLimits.ObservationInput.count;
  if (count === 0) return 'absent';
  return count >= minimum && count <= maximum ? count : 'count_out_of_range';
}
