import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '~/components/IconTile';
import { PageIntro } from '~/components/layout/PageIntro';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { useAreaDrawing } from '~/features/annotations/useAreaDrawing';
import { PICKED_AREA_ID } from '~/features/map/areas/pickedArea';
import { formatPeriod, getAreaName } from '~/features/reports/document/scopeText';
import { useDocumentLocale } from '~/features/reports/document/useDocumentLocale';
import { OutlineThumbnail } from '~/features/reports/view/OutlineThumbnail';
import { useOwnProjects } from '~/features/sharing/useOwnProjects';
import { useScreenResult } from '~/hooks/screenResults';

import { CurrentAreaRow } from './CurrentAreaRow';
import { useRecentInsights } from './insightsQueries';
import type { AreaChoice, InsightsSelection } from './selection';

type Props = {
  onChooseArea: (area: AreaChoice) => void;
  onChooseRecent: (selection: InsightsSelection) => void;
};

export function AreaChooser({ onChooseArea, onChooseRecent }: Props) {
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  const navigation = useNavigation();
  const projects = useOwnProjects().filter(({ hasArea }) => hasArea);
  const recentInsights = useRecentInsights();
  const chooseAreaId = (areaId: string) => onChooseArea({ areaId });
  const callerKey = useScreenResult(PICKED_AREA_ID, chooseAreaId);
  const drawArea = useAreaDrawing((areaGeo) => onChooseArea({ areaGeo }));

  return (
    <ScrollContent>
      <View className="px-4 pt-6">
        <PageIntro
          icon="stats-chart"
          title={t('insights.chooseTitle')}
          message={t('insights.chooseMessage')}
        />
      </View>
      <RowGroup>
        <LinkRow
          label={t('insights.searchArea')}
          leading={<IconTile icon="search" size={40} />}
          onPress={() =>
            navigation.navigate('AreaPicker', { title: t('insights.searchArea'), callerKey })
          }
        />
        <CurrentAreaRow onFound={chooseAreaId} />
        <LinkRow
          label={t('insights.drawArea')}
          leading={<IconTile icon="pencil-outline" size={40} />}
          onPress={() => drawArea()}
        />
        {projects.map(({ id, name }) => (
          <LinkRow
            key={id}
            label={name}
            description={t('insights.projectArea')}
            leading={<IconTile icon="people-outline" tone="info" size={40} />}
            onPress={() => onChooseArea({ projectId: id })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <LinkRow
          label={t('reports.title')}
          leading={<IconTile icon="documents-outline" tone="neutral" size={40} />}
          onPress={() => navigation.navigate('Reports')}
        />
      </RowGroup>
      {recentInsights.length > 0 && (
        <RowGroup title={t('insights.recent')}>
          {recentInsights.map(({ selection, insights }, index) => (
            <LinkRow
              key={index}
              label={getAreaName(insights.area, locale)}
              description={formatPeriod(insights, locale)}
              leading={<OutlineThumbnail outline={insights.area.outline} size={40} />}
              onPress={() => onChooseRecent(selection)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollContent>
  );
}
