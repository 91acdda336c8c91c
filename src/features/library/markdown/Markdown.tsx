import type { MarkedToken, Token, Tokens } from 'marked';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';

import { InlineText } from './InlineText';
import { narrowTokens, parseMarkdown } from './tokens';

const LOWEST_LARGE_HEADING_DEPTH = 2;

/** Draws Markdown with the app's own text, fonts and colours. It renders no HTML. */
export function Markdown({ text }: { text: string }) {
  const tokens = useMemo(() => parseMarkdown(text), [text]);
  return <Blocks tokens={tokens} className="gap-4" />;
}

function Blocks({ tokens, className }: { tokens: Token[]; className: string }) {
  return (
    <View className={className}>
      {narrowTokens(tokens).map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return (
        <InlineText
          role="heading"
          variant={token.depth <= LOWEST_LARGE_HEADING_DEPTH ? 'heading' : 'body'}
          weight="semibold"
          tokens={token.tokens}
          className="-mb-2 mt-3"
        />
      );
    case 'paragraph':
      return <InlineText tokens={token.tokens} />;
    case 'list':
      return <ListBlock list={token} />;
    case 'table':
      return <TableBlock table={token} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} className="my-1 gap-2 rounded-2xl bg-brand-soft p-4" />;
    case 'hr':
      return <View className="my-2 h-px bg-outline" />;
    case 'code':
      return (
        <Text variant="small" tone="secondary" className="rounded-xl bg-inset p-3">
          {token.text}
        </Text>
      );
    case 'html':
      return <Text tone="secondary">{token.text.trim()}</Text>;
    default:
      return <InlineText tokens={[token]} />;
  }
}

function ListBlock({ list }: { list: Tokens.List }) {
  const { formatNumber } = useFormat();
  const firstNumber = list.start === '' ? 1 : list.start;
  return (
    <View role="list" className="gap-2">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-1.5">
          <Text weight="semibold" tone="brand" className="min-w-5 text-center">
            {list.ordered ? `${formatNumber(firstNumber + index)}.` : '•'}
          </Text>
          <Blocks tokens={item.tokens} className="flex-1 gap-2" />
        </View>
      ))}
    </View>
  );
}

function TableBlock({ table }: { table: Tokens.Table }) {
  return (
    <ScrollView horizontal className="grow-0">
      <View>
        {[table.header, ...table.rows].map((cells, rowIndex) => (
          <View key={rowIndex} className="flex-row border-b border-outline">
            {cells.map((cell, columnIndex) => (
              <InlineText
                key={columnIndex}
                variant="small"
                weight={cell.header ? 'semibold' : undefined}
                tokens={cell.tokens}
                className="w-40 py-2 pr-3"
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
