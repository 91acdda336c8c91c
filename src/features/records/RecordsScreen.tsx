import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '~/components/forms/SearchField';
import { IconButton } from '~/components/IconButton';
import { TabScreen } from '~/components/layout/TabScreen';
import { QueryContent } from '~/components/states/QueryContent';
import { RECORD_TABLES } from '~/db/recordQueries';
import { useImportRefresh } from '~/features/imports/useImportRefresh';
import { useBackButton } from '~/hooks/useBackButton';
import { usePageLimit } from '~/hooks/usePageLimit';
import { useSettings, useUpdateSettings } from '~/hooks/useSettings';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

import { loadRecordList } from './list/loadRecordList';
import { RecordFilterChips } from './list/RecordFilterChips';
import { RecordListBody } from './list/RecordListBody';
import type { RecordSelection } from './list/recordSelection';
import { RecordsEmptyState } from './list/RecordsEmptyState';

const PAGE_SIZE = 60;

export function RecordsScreen() {
  const { t } = useTranslation();
  const layout = useSettings((settings) => settings.recordsLayout);
  const updateSettings = useUpdateSettings();
  const [selection, setSelection] = useState<RecordSelection>({});
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const { limit, extendLimit, resetLimit } = usePageLimit(PAGE_SIZE);
  useImportRefresh();

  const listQuery = { ...selection, searchText: typedText?.trim() ?? '', limit };
  const query = useDatabaseQuery({
    queryKey: ['recordList', listQuery],
    tables: [...RECORD_TABLES, 'drafts', 'imports'],
    queryFn: (db, accountId) => loadRecordList(db, accountId, listQuery),
    keepsPreviousData: true,
  });
  const counts = query.data?.counts ?? [];
  const isFiltered = Boolean(selection.kind || selection.status || listQuery.searchText);
  const hasControls = counts.length > 0 || isFiltered || typedText !== null;

  function changeFilters(nextSelection: RecordSelection, nextText: string | null) {
    setSelection(nextSelection);
    setTypedText(nextText);
    resetLimit();
  }

  useBackButton(() => changeFilters(selection, null), typedText !== null);

  const actions = (
    <>
      <IconButton
        variant="outline"
        icon={typedText === null ? 'search' : 'close'}
        label={typedText === null ? t('records.search') : t('common.close')}
        onPress={() => changeFilters(selection, typedText === null ? '' : null)}
      />
      <IconButton
        variant="outline"
        icon={layout === 'rows' ? 'grid-outline' : 'list-outline'}
        label={layout === 'rows' ? t('records.showGrid') : t('records.showList')}
        onPress={() => updateSettings({ recordsLayout: layout === 'rows' ? 'grid' : 'rows' })}
      />
    </>
  );

  const toolbar = (
    <>
      {typedText !== null && (
        <View className="px-4 pb-2">
          <SearchField
            autoFocus
            placeholder={t('records.search')}
            value={typedText}
            onChangeText={(text) => changeFilters(selection, text)}
          />
        </View>
      )}
      <RecordFilterChips
        counts={counts}
        selection={selection}
        onChange={(nextSelection) => changeFilters(nextSelection, typedText)}
      />
    </>
  );

  return (
    <TabScreen
      title={t('records.title')}
      actions={hasControls && actions}
      toolbar={hasControls && toolbar}
    >
      <QueryContent query={query}>
        {(list) => (
          <RecordListBody
            // A new filter starts at the top.
            key={`${selection.kind} ${selection.status}`}
            list={list}
            layout={layout}
            onEndReached={() => extendLimit(list.records.length)}
            emptyState={
              <RecordsEmptyState
                isFiltered={isFiltered}
                onClearFilters={() => changeFilters({}, null)}
              />
            }
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
