import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeading } from '~/components/lists/DayHeading';
import { List } from '~/components/lists/List';
import { ListHeading } from '~/components/lists/ListHeading';
import { ImportRow } from '~/features/imports/ImportRow';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useServices } from '~/services/useServices';

import {
  buildImportItems,
  buildListItems,
  type RecordListItem,
  type RecordsLayout,
} from './buildListItems';
import { DraftRow } from './DraftRow';
import type { RecordList } from './loadRecordList';
import { RecordRow } from './RecordRow';
import { RecordTiles } from './RecordTiles';

function ListItem({ item }: { item: RecordListItem }) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'draftsHeading':
      return <ListHeading title={t('records.drafts')} />;
    case 'draft':
      return <DraftRow draft={item.draft} />;
    case 'importsHeading':
      return <ListHeading title={t('imports.listTitle')} />;
    case 'import':
      return <ImportRow ownImport={item.ownImport} />;
    case 'dayHeading':
      return <DayHeading day={item.day} />;
    case 'row':
      return <RecordRow record={item.record} />;
    case 'tiles':
      return <RecordTiles records={item.records} />;
  }
}

type Props = {
  list: RecordList;
  layout: RecordsLayout;
  emptyState: ReactElement;
  onEndReached: () => void;
};

export function RecordListBody({ list, layout, emptyState, onEndReached }: Props) {
  const { syncEngine } = useServices();
  const items = useMemo(
    () => [...buildImportItems(list.imports), ...buildListItems(list.drafts, list.records, layout)],
    [list, layout],
  );

  const refreshProps = usePullToRefresh(async () => {
    syncEngine.startSending();
    await syncEngine.pullChanges();
  });

  return (
    <List
      hasCards
      data={items}
      renderItem={({ item }) => <ListItem item={item} />}
      ListEmptyComponent={emptyState}
      {...refreshProps}
      onEndReached={onEndReached}
    />
  );
}
