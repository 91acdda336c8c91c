import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { SearchField } from '~/components/forms/SearchField';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { Text } from '~/components/Text';
import { useServices } from '~/services/useServices';

import { AreaRow } from './AreaRow';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

/** Finds a state, district, zone or habitat by name. It is the whole body of a screen. */
export function AreaSearch({ onSelect }: { onSelect: (area: Schemas['AreaSummary']) => void }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const hasQuery = searchText.length >= MIN_QUERY_LENGTH;
  const query = useQuery({
    queryKey: ['area-search', searchText],
    queryFn: ({ signal }) =>
      api.request(
        (client) => client.GET('/areas/search', { params: { query: { q: searchText } } }),
        {
          signal,
        },
      ),
    enabled: hasQuery,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });

  const renderResults = ({ items }: { items: Schemas['AreaSummary'][] }) =>
    items.length === 0 ? (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common.noResults')}
        message={t('common.noResultsHint')}
      />
    ) : (
      <List
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AreaRow area={item} onPress={() => onSelect(item)} />}
      />
    );

  return (
    <>
      <View className="border-b border-outline bg-surface px-4 py-2">
        <SearchField
          autoFocus
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t('map.searchPlace')}
          onChangeText={setText}
        />
      </View>
      {hasQuery ? (
        <QueryContent query={query}>{renderResults}</QueryContent>
      ) : (
        <Text variant="small" tone="muted" className="p-4">
          {t('map.searchHint')}
        </Text>
      )}
    </>
  );
}
