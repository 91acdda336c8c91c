import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';

/** The first `limit` rows, and a button that shows the rest. */
export function useRowLimit<Row>(rows: Row[], limit: number) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLimited = !isExpanded && rows.length > limit + 1;
  return {
    visibleRows: isLimited ? rows.slice(0, limit) : rows,
    showAllButton: isLimited && (
      <Button
        variant="link"
        label={t('insights.showAll', { total: rows.length })}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
