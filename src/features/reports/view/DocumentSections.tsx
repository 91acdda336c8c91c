import { View } from 'react-native';

import { MonthChart } from '~/components/charts/MonthChart';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { useTheme } from '~/theme/ThemeProvider';

import type { Block, DocumentSection } from '../document/types';
import { DataTable } from './DataTable';
import { EventCalendar } from './EventCalendar';
import { ExplainedFigures, FigureTiles } from './Figures';
import { LineChart } from './LineChart';
import { SpeciesCounts } from './SpeciesCounts';

function BlockContent({ block }: { block: Block }) {
  const { colors } = useTheme();
  switch (block.kind) {
    case 'text':
      return (
        <Text variant="small" tone="secondary">
          {block.text}
        </Text>
      );
    case 'warning':
      return <Notice tone="warning" title={block.title} message={block.text} />;
    case 'tiles':
      return <FigureTiles figures={block.figures} isPrimary={block.isPrimary} />;
    case 'figures':
      return <ExplainedFigures figures={block.figures} />;
    case 'table':
      return <DataTable table={block.table} />;
    case 'species':
      return <SpeciesCounts entries={block.entries} />;
    case 'months':
      return <MonthChart series={[{ ...block.row, color: colors.brand }]} />;
    case 'calendar':
      return <EventCalendar rows={block.rows} />;
    case 'line':
      return <LineChart chart={block.chart} table={block.table} />;
  }
}

function BlockView({ block }: { block: Block }) {
  if (!('table' in block && block.table.caption)) return <BlockContent block={block} />;
  return (
    <View className="gap-1 pt-1">
      <Text role="heading" variant="small" weight="semibold" tone="brand">
        {block.table.caption}
      </Text>
      <BlockContent block={block} />
    </View>
  );
}

export function DocumentSections({ sections }: { sections: DocumentSection[] }) {
  return sections.map(({ title, note, blocks }) => (
    <Section key={title ?? ''} title={title} note={note}>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Section>
  ));
}
