import sortBy from 'lodash/sortBy';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/forms/Chip';
import { List } from '~/components/lists/List';
import { Text } from '~/components/Text';

import type { MatchedSpecies, NameMatch } from '../names/matchNames';
import { NameRow } from '../names/NameRow';
import type { RowResult } from '../parser/types';
import { RowResultCard } from '../RowResultCard';
import type { Preview } from './usePreview';

const PREVIEW_ROW_COUNT = 20;

const TAB_LABEL_KEYS = {
  firstRows: 'imports.preview.firstRows',
  skipped: 'imports.summary.skipped',
  ambiguous: 'imports.names.ambiguous',
  unmatched: 'imports.names.unmatched',
  matched: 'imports.names.matched',
} as const;

type Tab = keyof typeof TAB_LABEL_KEYS;

function listTabs({ results, matches, rowCountsByName }: Preview) {
  const sortedMatches = sortBy(matches, ({ name }) => -(rowCountsByName.get(name) ?? 0));
  const tabs: { tab: Tab; items: (RowResult | NameMatch)[] }[] = [
    { tab: 'firstRows', items: results.slice(0, PREVIEW_ROW_COUNT) },
    { tab: 'skipped', items: results.filter((result) => 'error' in result) },
    ...(['ambiguous', 'unmatched', 'matched'] as const).map((tab) => ({
      tab,
      items: sortedMatches.filter(({ outcome }) => outcome === tab),
    })),
  ];
  return tabs.filter(({ items }) => items.length > 0);
}

type Props = {
  preview: Preview;
  header: ReactElement;
  speciesChoices: ReadonlyMap<string, MatchedSpecies | undefined>;
  onChooseSpecies: (match: NameMatch) => void;
};

/** The first rows, the skipped rows, or the names with one outcome of matching. */
export function PreviewList({ preview, header, speciesChoices, onChooseSpecies }: Props) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<Tab>('firstRows');
  const tabs = useMemo(() => listTabs(preview), [preview]);
  const current = tabs.find(({ tab }) => tab === selectedTab) ?? tabs[0];
  const hasUnresolvedNames = current?.tab === 'ambiguous' || current?.tab === 'unmatched';

  function renderItem({ item }: { item: RowResult | NameMatch }) {
    if (!('outcome' in item)) return <RowResultCard result={item} />;
    const isMatched = item.outcome === 'matched';
    return (
      <NameRow
        name={item.name}
        rowCount={preview.rowCountsByName.get(item.name) ?? 0}
        species={isMatched ? item.candidates[0] : speciesChoices.get(item.name)}
        onPress={isMatched ? undefined : () => onChooseSpecies(item)}
      />
    );
  }

  return (
    <List
      hasCards
      data={current?.items}
      extraData={speciesChoices}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          <View className="flex-row flex-wrap gap-x-2">
            {tabs.map(({ tab, items }) => (
              <Chip
                key={tab}
                label={t(TAB_LABEL_KEYS[tab])}
                count={tab === 'firstRows' ? undefined : items.length}
                isSelected={tab === current?.tab}
                onPress={() => setSelectedTab(tab)}
              />
            ))}
          </View>
          {hasUnresolvedNames && (
            <Text variant="small" tone="muted" className="px-1">
              {t('imports.names.hint')} {!preview.isFromServer && t('imports.names.offlineHint')}
            </Text>
          )}
        </View>
      }
    />
  );
}
