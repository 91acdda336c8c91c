import { clsx } from 'clsx';
import sum from 'lodash/sum';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/Text';
import { useTheme } from '~/theme/ThemeProvider';

import type { Cell, Table } from '../document/types';
import { useRowLimit } from './useRowLimit';

const ROW_LIMIT = 6;

const CELL_PADDING = 10;

/** Tamil, Telugu, Kannada and Malayalam. */
const WIDE_SCRIPT = /[\u0B82-\u0D7F]/u;

/** From average character widths. Non-spacing marks sit above or below their letter. */
function estimateWidth(word: string): number {
  const characterWidth = WIDE_SCRIPT.test(word) ? 11 : 7.6;
  return word.replace(/\p{Mn}/gu, '').length * characterWidth;
}

function describeRow(columns: Table['columns'], cells: Cell[]): string {
  return cells.map(({ text }, index) => `${columns[index]?.label} ${text}`).join(', ');
}

function GridRows({ columns, rows, widths }: Table & { widths: number[] }) {
  const getCellProps = (index: number) => ({
    style: { flexBasis: widths[index], flexGrow: columns[index]?.isNumeric ? 1 : 3 },
    className: clsx('py-2', columns[index]?.isNumeric ? 'pl-1 text-right' : 'pr-1'),
  });

  return (
    <>
      <View className="flex-row items-end border-b border-outline">
        {columns.map(({ label }, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            weight="semibold"
            {...getCellProps(index)}
          >
            {label}
          </Text>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          aria-label={describeRow(columns, cells)}
          className="flex-row border-b border-divider"
        >
          {cells.map(({ text }, index) => (
            <Text key={index} variant="small" {...getCellProps(index)}>
              {text}
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

/** Each row's first cell as a heading, above one labelled line for each other cell. */
function StackedRows({ columns, rows }: Table) {
  return rows.map((cells, rowIndex) => (
    <View
      key={rowIndex}
      accessible
      aria-label={describeRow(columns, cells)}
      className="border-b border-divider py-2"
    >
      <Text variant="small" weight="semibold">
        {cells[0]?.text}
      </Text>
      {cells.slice(1).map(({ text }, index) => (
        <View key={index} className="flex-row justify-between gap-3">
          <Text variant="small" tone="muted" className="shrink">
            {columns[index + 1]?.label}
          </Text>
          <Text variant="small" className="max-w-[60%] text-right">
            {text}
          </Text>
        </View>
      ))}
    </View>
  ));
}

/** Each column fits its longest word. A table that is then too wide is stacked, so no digit is cut. */
export function DataTable({ table: { columns, rows } }: { table: Table }) {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const { visibleRows, showAllButton } = useRowLimit(rows, ROW_LIMIT);

  const widths = columns.map(({ label }, index) => {
    const texts = [label, ...rows.map((cells) => cells[index]?.text ?? '')];
    const words = texts.flatMap((text) => text.split(/[ -]/));
    return Math.max(...words.map(estimateWidth)) * textScale * fontScale + CELL_PADDING;
  });

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      {sum(widths) > availableWidth ? (
        <StackedRows columns={columns} rows={visibleRows} />
      ) : (
        <GridRows columns={columns} rows={visibleRows} widths={widths} />
      )}
      {showAllButton}
    </View>
  );
}
