import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { FactRow } from '~/components/lists/FactRow';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { toBounds } from '~/lib/geoJson';
import { roundMeasure } from '~/lib/numbers';

import { AreaIcon } from '../areas/AreaIcon';
import { useAreaText } from '../areas/useAreaText';
import { useOpenMap } from '../useOpenMap';
import { DetailHeading } from './DetailHeading';

export function AreaDetails({ area, onClose }: { area: Schemas['Area']; onClose: () => void }) {
  const { t } = useTranslation();
  const { getAreaName, describeArea } = useAreaText();
  const openMap = useOpenMap();
  const navigation = useNavigation();
  const hasOutline = area.geometry.type !== 'Point';

  return (
    <>
      <DetailHeading
        picture={<AreaIcon area={area} size={56} />}
        title={getAreaName(area)}
        subtitle={describeArea(area)}
      />
      {area.isSample ? (
        <Notice tone="warning" title={t('common.sample')} message={t('map.sampleHint')} />
      ) : (
        <View>
          {area.areaKm2 !== null && (
            <FactRow
              label={t('map.size')}
              value={t('map.squareKilometres', { value: roundMeasure(area.areaKm2) })}
            />
          )}
          <FactRow label={t('map.licence')} value={area.licence} />
          <Text variant="caption" tone="muted" className="pt-2">
            {t('map.sourceCredit', { source: area.source })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('map.boundaryHint')}
          </Text>
        </View>
      )}
      {hasOutline && (
        <Button
          icon="stats-chart-outline"
          label={t('insights.title')}
          onPress={() => {
            onClose();
            navigation.navigate('Insights', { areaId: area.id });
          }}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          isCompact
          isCollapsible
          className="max-w-[45%]"
          variant="tonal"
          icon="notifications-outline"
          label={t('alerts.add')}
          onPress={() => {
            onClose();
            navigation.navigate('AlertRuleForm', { areaId: area.id });
          }}
        />
        <Button
          isCompact
          className="flex-1"
          variant={hasOutline ? 'tonal' : 'primary'}
          icon="scan-outline"
          label={t('map.zoomIn')}
          onPress={() => {
            onClose();
            openMap({ areaId: area.id, bounds: toBounds(area.bbox) });
          }}
        />
      </View>
    </>
  );
}
