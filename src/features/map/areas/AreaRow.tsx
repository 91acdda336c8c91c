import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Row } from '~/components/lists/Row';

import { AreaIcon } from './AreaIcon';
import { useAreaText } from './useAreaText';

export function AreaRow({ area, onPress }: { area: Schemas['AreaSummary']; onPress: () => void }) {
  const { t } = useTranslation();
  const { getAreaName, describeArea } = useAreaText();
  return (
    <Row
      role="button"
      label={getAreaName(area)}
      description={describeArea(area)}
      leading={<AreaIcon area={area} />}
      trailing={
        area.isSample && (
          <View>
            <Badge label={t('common.sample')} />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
