import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '~/components/Text';

import type { Figure } from '../document/types';

/** Breaks before the last word, so that a tile asks for no more width than it needs. */
const breakLabel = (label: string) => label.replace(/ (?=\S+$)/, '\n');

/** Tiles wrap when a number or a word is too long for a third of the width. */
export function FigureTiles({ figures, isPrimary }: { figures: Figure[]; isPrimary?: boolean }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, text }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${text}`}
          className={clsx(
            'min-w-[31.4%] grow rounded-xl px-3 py-2',
            isPrimary ? 'bg-brand-soft' : 'bg-inset',
          )}
        >
          <Text variant={isPrimary ? 'title' : 'heading'} tone={isPrimary ? 'brand' : 'primary'}>
            {text}
          </Text>
          <Text variant="caption" tone="secondary">
            {breakLabel(label)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Each figure with the sentence that explains it. */
export function ExplainedFigures({ figures }: { figures: Figure[] }) {
  return figures.map(({ label, text, hint }) => (
    <View key={label} accessible className="flex-row items-start gap-3">
      <View className="min-w-[76px] items-center rounded-xl bg-inset px-2 py-2.5">
        <Text variant="heading">{text}</Text>
      </View>
      <View className="flex-1">
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </View>
    </View>
  ));
}
