import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SearchField } from '~/components/forms/SearchField';
import { BottomBar } from '~/components/layout/BottomBar';
import { TabScreen } from '~/components/layout/TabScreen';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { usePageLimit } from '~/hooks/usePageLimit';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { useServices } from '~/services/useServices';

import { CatalogueProgress } from './list/CatalogueProgress';
import { GroupChips } from './list/GroupChips';
import { useSpeciesResults } from './search/useSpeciesResults';
import { SpeciesRow } from './SpeciesRow';

const PAGE_SIZE = 40;

export function SpeciesListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogueUpdater } = useServices();
  const [text, setText] = useState('');
  const [group, setGroup] = useState<TaxonGroup | null>(null);
  const { limit, extendLimit, resetLimit } = usePageLimit(PAGE_SIZE);
  const resultsQuery = useSpeciesResults(text, group, limit);

  function changeText(nextText: string) {
    setText(nextText);
    resetLimit();
  }

  function changeGroup(nextGroup: TaxonGroup | null) {
    setGroup(nextGroup);
    resetLimit();
  }

  function openSpecies(speciesId: string) {
    Keyboard.dismiss();
    navigation.navigate('SpeciesDetail', { speciesId });
  }

  const refreshProps = usePullToRefresh(() => catalogueUpdater.updateNow());

  const emptyAction = group
    ? { label: t('species.searchAllGroups'), onPress: () => changeGroup(null) }
    : { label: t('common.clear'), onPress: () => changeText('') };

  return (
    <TabScreen
      title={t('species.title')}
      toolbar={<GroupChips selectedGroup={group} onChange={changeGroup} />}
    >
      <CatalogueProgress />
      <View className="flex-1">
        <QueryContent query={resultsQuery}>
          {(results) => (
            <List
              // A new list starts at its best result.
              key={`${group} ${text}`}
              data={results}
              keyExtractor={(result) => result.species.id}
              renderItem={({ item }) => (
                <SpeciesRow {...item} onPress={() => openSpecies(item.species.id)} />
              )}
              onEndReached={() => extendLimit(results.length)}
              {...refreshProps}
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  tone="neutral"
                  title={t('common.noResults')}
                  message={t('common.noResultsHint')}
                  action={emptyAction}
                />
              }
            />
          )}
        </QueryContent>
      </View>
      {/* The deep bottom padding keeps the field clear of the tab bar's raised button. */}
      <BottomBar className="px-3 pb-5 pt-2">
        <SearchField
          value={text}
          onChangeText={changeText}
          placeholder={t('species.searchPlaceholder')}
        />
      </BottomBar>
    </TabScreen>
  );
}
