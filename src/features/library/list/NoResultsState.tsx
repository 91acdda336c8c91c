import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';

export function NoResultsState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      message={t('library.noResultsHint')}
      action={{ label: t('library.showAll'), onPress: onClear }}
    />
  );
}
