import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { Screen } from '~/components/layout/Screen';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { useRefreshableList } from '~/services/useRefreshableList';
import { useServices } from '~/services/useServices';

import { UnidentifiedTile } from './UnidentifiedTile';

export function NeedsIdentificationScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const [photos, setPhotos] = useState<'required' | 'optional'>('required');
  const { query, listProps } = useRefreshableList(['unidentified', photos], (cursor, signal) =>
    api.request(
      (client) =>
        client.GET('/observations/unidentified', { params: { query: { photos, cursor } } }),
      { signal },
    ),
  );
  const showAllAction = { label: t('records.showAll'), onPress: () => setPhotos('optional') };

  return (
    <Screen title={t('identification.title')}>
      <View className="border-b border-divider bg-surface">
        <ChipRow>
          <Chip
            icon="image-outline"
            label={t('identification.withPhotos')}
            isSelected={photos === 'required'}
            onPress={() => setPhotos('required')}
          />
          <Chip
            label={t('common.all')}
            isSelected={photos === 'optional'}
            onPress={() => setPhotos('optional')}
          />
        </ChipRow>
      </View>
      <QueryContent query={query}>
        {({ pages }) => (
          <List
            {...listProps}
            key={photos}
            hasCards
            numColumns={2}
            columnWrapperStyle={{ marginHorizontal: -4 }}
            data={pages.flatMap(({ items }) => items)}
            keyExtractor={({ observation }) => observation.id}
            renderItem={({ item }) => <UnidentifiedTile {...item} />}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('identification.emptyTitle')}
                message={t('identification.emptyMessage')}
                action={photos === 'required' ? showAllAction : undefined}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
