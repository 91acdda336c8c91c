import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '~/api/errors';
import { getErrorMessage } from '~/api/getErrorMessage';
import { Icon } from '~/components/Icon';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { useAreaDrawing } from '~/features/annotations/useAreaDrawing';
import { PICKED_AREA_ID } from '~/features/map/areas/pickedArea';
import { useArea } from '~/features/map/areas/useArea';
import { useAreaText } from '~/features/map/areas/useAreaText';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { useScreenResult } from '~/hooks/screenResults';

import type { RuleValues } from '../rules/ruleValues';

const MAP_HEIGHT = 180;

type Props = { values: RuleValues; onChange: (changes: Partial<RuleValues>) => void };

export function PlaceRows({ values: { kind, areaId, areaGeo }, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { area, description } = useNamedArea(areaId);
  const drawArea = useAreaDrawing((polygon) => onChange({ areaId: null, areaGeo: polygon }));
  const callerKey = useScreenResult(PICKED_AREA_ID, (id) =>
    onChange({ areaId: id, areaGeo: null }),
  );
  const geometry = areaGeo ?? area?.geometry;
  const note = t(geometry?.type === 'Point' ? 'alerts.pointZone' : 'alerts.roundedNote');

  return (
    <RowGroup title={t('alerts.where')} note={geometry && note}>
      {kind === 'species' && (
        <ChoiceRow
          label={t('alerts.anywhere')}
          leading={<Icon name="earth-outline" size={22} />}
          isSelected={!areaId && !areaGeo}
          onPress={() => onChange({ areaId: null, areaGeo: null })}
        />
      )}
      <ChoiceRow
        label={t('alerts.namedArea')}
        description={description}
        leading={<Icon name="map-outline" size={22} />}
        isSelected={areaId !== null}
        onPress={() =>
          navigation.navigate('AreaPicker', { title: t('alerts.namedArea'), callerKey })
        }
      />
      <ChoiceRow
        label={t('alerts.drawnArea')}
        leading={<Icon name="shapes-outline" size={22} />}
        isSelected={areaGeo !== null}
        onPress={() => drawArea(areaGeo ?? undefined)}
      />
      {geometry && (
        <EmbeddedMap
          accessibilityLabel={description ?? t('alerts.drawnPlace')}
          height={MAP_HEIGHT}
          geometry={geometry}
          geometryKind="zone"
        />
      )}
    </RowGroup>
  );
}

/** `description` names the area, or says why it cannot be shown. */
function useNamedArea(areaId: string | null) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaText();
  const { data: area, error } = useArea(areaId);

  if (areaId === null) return {};
  if (area) return { area, description: getAreaName(area) };
  if (hasStatus(error, 404)) return { description: t('alerts.areaRemoved') };
  return { description: error ? getErrorMessage(error, t) : t('common.loading') };
}
