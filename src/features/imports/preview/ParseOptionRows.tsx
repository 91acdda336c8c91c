import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/components/lists/SwitchRow';
import { getSwapSuggestion } from '~/features/observations/location/coordinates';
import { useFormat } from '~/hooks/useFormat';

import { cleanCell } from '../parser/cells';
import { detectDateOrder } from '../parser/parseDate';
import type { Table } from '../parser/types';
import type { Preview, PreviewOptions } from './usePreview';

/** The first numeric date of the file, and the day that it became, if its row was accepted. */
function findDateExample(table: Table, dateColumn: string | undefined, { results }: Preview) {
  const columnIndex = dateColumn === undefined ? -1 : table.columns.indexOf(dateColumn);
  const examples = table.rows
    .map(({ cells }, index) => ({ value: cleanCell(cells[columnIndex]), result: results[index] }))
    .filter(({ value }) => detectDateOrder([value]) !== null)
    .map(({ value, result }) => ({ value, day: result && 'row' in result && result.row.date }));
  return examples.find(({ day }) => day) ?? examples[0];
}

type Props = {
  table: Table;
  preview: Preview;
  options: PreviewOptions;
  onChange: (options: PreviewOptions) => void;
};

/** Switches for the date order and the axis order. Each shows only if it affects a row. */
export function ParseOptionRows({ table, preview, options, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dateColumn = options.columnMap.date;
  const example = useMemo(
    () => findDateExample(table, dateColumn, preview),
    [table, dateColumn, preview],
  );
  const canSwap = options.swapsCoordinates || preview.rows.some((row) => getSwapSuggestion(row));

  return (
    <>
      {example && (
        <SwitchRow
          label={t('imports.preview.monthFirst')}
          description={
            example.day
              ? t('imports.preview.dateExample', {
                  value: example.value,
                  date: formatDate(example.day, 'longDay'),
                })
              : example.value
          }
          value={options.dateOrder === 'monthFirst'}
          onChange={(isOn) => onChange({ ...options, dateOrder: isOn ? 'monthFirst' : 'dayFirst' })}
        />
      )}
      {canSwap && (
        <SwitchRow
          label={t('observations.location.swap')}
          description={t('imports.preview.swapHint')}
          value={options.swapsCoordinates}
          onChange={(swapsCoordinates) => onChange({ ...options, swapsCoordinates })}
        />
      )}
    </>
  );
}
