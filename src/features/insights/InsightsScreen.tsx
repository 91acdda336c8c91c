import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '~/api/errors';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/layout/Screen';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';

import { AreaChooser } from './AreaChooser';
import { InsightsContent } from './InsightsContent';
import { useInsights } from './insightsQueries';
import type { InsightsSelection } from './selection';
import { SelectionChips } from './SelectionChips';

type Props = StaticScreenProps<{ areaId?: string; projectId?: string } | undefined>;

function InsightsResult({
  selection,
  onChangeArea,
}: {
  selection: InsightsSelection;
  onChangeArea: () => void;
}) {
  const { t } = useTranslation();
  const query = useInsights(selection);
  if (query.error instanceof ApiError && query.error.code === 'area_without_outline') {
    const action = { label: t('insights.chooseTitle'), onPress: onChangeArea };
    return (
      <EmptyState
        icon="map-outline"
        tone="neutral"
        title={t('errors.area_without_outline')}
        action={action}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<SkeletonDocument />}>
      {({ input, insights }) => <InsightsContent input={input} insights={insights} />}
    </QueryContent>
  );
}

export function InsightsScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areaId, projectId } = route.params ?? {};
  const [selection, setSelection] = useState<InsightsSelection>({
    area: areaId ? { areaId } : { projectId },
    period: 'last12Months',
  });
  const [isChoosingArea, setIsChoosingArea] = useState(!areaId && !projectId);
  const openChooser = () => setIsChoosingArea(true);

  function showSelection(chosen: InsightsSelection) {
    setSelection(chosen);
    setIsChoosingArea(false);
  }

  const reportsButton = (
    <IconButton
      variant="filled"
      icon="documents-outline"
      label={t('reports.title')}
      onPress={() => navigation.navigate('Reports')}
    />
  );
  return (
    <Screen title={t('insights.title')} actions={!isChoosingArea && reportsButton}>
      {isChoosingArea ? (
        <AreaChooser
          onChooseArea={(area) => showSelection({ ...selection, area })}
          onChooseRecent={showSelection}
        />
      ) : (
        <>
          <SelectionChips
            selection={selection}
            onChange={setSelection}
            onChangeArea={openChooser}
          />
          <InsightsResult selection={selection} onChangeArea={openChooser} />
        </>
      )}
    </Screen>
  );
}
