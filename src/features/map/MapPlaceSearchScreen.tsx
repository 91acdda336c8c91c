import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { toBounds } from '~/lib/geoJson';

import { AreaSearch } from './areas/AreaSearch';
import { useOpenMap } from './useOpenMap';

export function MapPlaceSearchScreen() {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  return (
    <Screen title={t('common.search')}>
      <AreaSearch onSelect={({ id, bbox }) => openMap({ areaId: id, bounds: toBounds(bbox) })} />
    </Screen>
  );
}
