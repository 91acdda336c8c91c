import { clsx } from 'clsx';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/Text';
import { useTheme } from '~/theme/ThemeProvider';

import type { Table } from '../document/types';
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

/** Each column fits its longest word. A table that is then too wide scrolls sideways. */
export function DataTable({ table: { columns, rows } }: { table: Table }) {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const { visibleRows, showAllButton } = useRowLimit(rows, ROW_LIMIT);

  const widths = columns.map(({ label }, index) => {
    const texts = [label, ...rows.map((cells) => cells[index]?.text ?? '')];
    const words = texts.flatMap((text) => text.split(/[ -]/));
    return Math.max(...words.map(estimateWidth)) * textScale * fontScale + CELL_PADDING;
  });
  const width = Math.max(
    availableWidth,
    widths.reduce((total, value) => total + value),
  );
  const getCellProps = (index: number) => ({
    style: { flexBasis: widths[index], flexGrow: columns[index]?.isNumeric ? 1 : 3 },
    className: clsx('py-2', columns[index]?.isNumeric ? 'pl-1 text-right' : 'pr-1'),
  });

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <ScrollView horizontal persistentScrollbar tabIndex={0}>
        <View style={{ width }}>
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
          {visibleRows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              aria-label={cells
                .map(({ text }, index) => `${columns[index]?.label} ${text}`)
                .join(', ')}
              className="flex-row border-b border-divider"
            >
              {cells.map(({ text }, index) => (
                <Text key={index} variant="small" {...getCellProps(index)}>
                  {text}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {showAllButton}
    </View>
  );
}
