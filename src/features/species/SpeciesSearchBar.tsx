import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Button } from '~/components/Button';
import { SearchField } from '~/components/forms/SearchField';
import { IconButton } from '~/components/IconButton';
import { BottomBar } from '~/components/layout/BottomBar';
import { Text } from '~/components/Text';
import { useBackButton } from '~/hooks/useBackButton';
import type { Species } from '~/lib/species';

import { useSpeciesResults, type SpeciesResult } from './search/useSpeciesResults';
import { SpeciesRow } from './SpeciesRow';
import { useRecentSpecies } from './useRecentSpecies';

const RESULT_COUNT = 20;
const MAX_RESULTS_HEIGHT = 288;

/** Leaves space for the keyboard, the field and a header on a small phone. */
const MAX_WINDOW_FRACTION = 0.3;

type Props = {
  /** What the species is being chosen for, where the screen may not show it. */
  title?: string;
  onSelect: (species: Species) => void;
  /** Offers the typed text as a name of the user's own. */
  onFreeText?: (text: string) => void;
  /** Adds a close button, and is also called for Android's back button. */
  onClose?: () => void;
  maxLength?: number;
};

/**
 * A focused search field with its results above it, which stays above the keyboard. Mount it as a
 * screen's last child while a species is being chosen.
 */
export function SpeciesSearchBar({ title, onSelect, onFreeText, onClose, maxLength }: Props) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const { data: foundResults } = useSpeciesResults(text, null, RESULT_COUNT);
  const recentResults = useRecentSpecies().map((species) => ({ species }));
  useBackButton(() => onClose?.(), onClose !== undefined);

  const results: SpeciesResult[] = uniqBy(
    [...(searchText ? [] : recentResults), ...(foundResults ?? [])],
    (result) => result.species.id,
  );

  return (
    <BottomBar className="pb-2">
      {title !== undefined && (
        <Text role="heading" weight="semibold" numberOfLines={1} className="bg-inset px-4 py-2">
          {title}
        </Text>
      )}
      <FlatList
        // A new list starts at its best result.
        key={searchText}
        data={results}
        keyExtractor={(result) => result.species.id}
        renderItem={({ item }) => (
          <SpeciesRow {...item} isCompact onPress={() => onSelect(item.species)} />
        )}
        ListEmptyComponent={
          foundResults && (
            <Text variant="small" tone="muted" className="px-4 py-3">
              {t('species.noMatch', { text: searchText })}
            </Text>
          )
        }
        initialNumToRender={6}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: Math.min(MAX_RESULTS_HEIGHT, windowHeight * MAX_WINDOW_FRACTION) }}
      />
      <View className="gap-2 border-t border-outline px-3 pt-2">
        {onFreeText && searchText !== '' && (
          <Button
            variant={results.length > 0 ? 'plain' : 'tonal'}
            isCompact
            icon="create-outline"
            label={t('species.useOwnName', { text: searchText })}
            onPress={() => onFreeText(searchText)}
          />
        )}
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <SearchField
              autoFocus
              value={text}
              onChangeText={setText}
              maxLength={maxLength}
              placeholder={t('species.searchPlaceholder')}
            />
          </View>
          {onClose && (
            <IconButton icon="chevron-down" label={t('common.close')} onPress={onClose} />
          )}
        </View>
      </View>
    </BottomBar>
  );
}
