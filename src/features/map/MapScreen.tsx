import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { LocateButton } from '~/features/observations/location/LocateButton';
import { OfflineAreaSelector } from '~/features/offline-areas/OfflineAreaSelector';
import { useOfflineAreas } from '~/features/offline-areas/useOfflineAreas';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';
import { useSpecies } from '~/features/species/useSpecies';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import { useIsOnline } from '~/services/useIsOnline';

import { useAreaText } from './areas/useAreaText';
import { useStyleUrl } from './base/useStyleUrl';
import { BaseMap } from './BaseMap';
import { listControlBoxes } from './controls/controlBoxes';
import { MapNotes } from './controls/MapNotes';
import type { MapTool } from './controls/MapToolButton';
import { MapTopBar } from './controls/MapTopBar';
import { useUserPosition } from './controls/useUserPosition';
import { MapItemSheet } from './details/MapItemSheet';
import { FilterChips } from './filters/FilterChips';
import { LayerSheet } from './layers/LayerSheet';
import { useFeatureOverlay } from './layers/useFeatureOverlay';
import { useLayerSwitches, type LayerName } from './layers/useLayerSwitches';
import { useMapFeatures } from './layers/useMapFeatures';
import type { MapItem } from './mapItems';
import { getSplittingCamera, type RecordMark } from './records/clusterMarks';
import { useRecordMarks } from './records/useRecordMarks';
import { useRecordOverlay } from './records/useRecordOverlay';
import { COUNTRY_VIEW_BOUNDS, useMapFocus } from './useMapFocus';
import { useMapViewport } from './useMapViewport';
import type { MapFocus } from './useOpenMap';

/** The zoom for one position: village scale with tiles, district scale on the bundled map. */
const CLOSE_ZOOMS = { hosted: 12, bundled: 9 };
/** From this zoom the user has chosen a place, so a new drawing starts in the same view. */
const MIN_LOCAL_ZOOM = 7;

export function MapScreen({ route }: StaticScreenProps<MapFocus | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { getAreaName } = useAreaText();
  const { data: offlineAreas } = useOfflineAreas();
  const [switches, updateSwitches] = useLayerSwitches();
  const [panel, setPanel] = useState<'layers' | 'speciesSearch' | null>(null);
  const [selectedItem, setSelectedItem] = useState<MapItem | null>(null);
  const closePanel = () => setPanel(null);

  const viewport = useMapViewport(COUNTRY_VIEW_BOUNDS);
  const { camera, bounds } = viewport;
  const closeZoom = CLOSE_ZOOMS[useStyleUrl(camera.center) ? 'hosted' : 'bundled'];
  const { filters, area, isChoosingOfflineArea, updateFocus } = useMapFocus(
    route.params,
    viewport,
    closeZoom,
  );
  const speciesName = useSpeciesName(useSpecies(filters.speciesId));
  const user = useUserPosition(({ lat, lng }) =>
    viewport.moveTo({ center: [lng, lat], zoom: Math.max(camera.zoom, closeZoom) }),
  );

  const records = useRecordMarks(viewport, filters, switches.observations);
  const shownLayers = { ...switches, zones: switches.zones || records.isEmpty };
  const features = useMapFeatures(viewport, shownLayers, filters.speciesId);
  const recordOverlay = useRecordOverlay(records.marks, viewport, openMark);
  const featureOverlay = useFeatureOverlay({
    features,
    focusedArea: selectedItem?.kind === 'area' ? selectedItem.area : area,
    offlineAreas: !isOnline || isChoosingOfflineArea ? offlineAreas : undefined,
    userPosition: user.position,
    zoom: camera.zoom,
    onItemPress: setSelectedItem,
  });

  function openMark(mark: RecordMark) {
    if (mark.record) return setSelectedItem({ kind: 'record', id: mark.record.id });
    const splittingCamera = getSplittingCamera(mark, camera.zoom, viewport.size);
    if (splittingCamera) viewport.moveTo(splittingCamera);
    else navigation.navigate('MapList', { bounds: mark.bounds, filters });
  }

  function switchLayer(layer: LayerName, isOn: boolean) {
    updateSwitches({ [layer]: isOn });
    if (layer === 'range' && isOn && !filters.speciesId) setPanel('speciesSearch');
  }

  const tools: MapTool[] = [
    {
      label: t('map.draw'),
      icon: 'create-outline',
      onPress: () =>
        navigation.navigate('Annotate', camera.zoom >= MIN_LOCAL_ZOOM ? { camera } : undefined),
    },
    {
      label: t('offlineAreas.download'),
      icon: 'cloud-download-outline',
      onPress: () => updateFocus({ isChoosingOfflineArea: true }),
    },
    {
      label: t('map.showList'),
      icon: 'list-outline',
      onPress: () =>
        navigation.navigate('MapList', {
          bounds,
          filters,
          places: { camera, switches: shownLayers },
        }),
    },
  ];

  return (
    <View className="flex-1">
      <BaseMap
        viewport={viewport}
        accessibilityLabel={t('map.title')}
        sources={[...featureOverlay.sources, ...recordOverlay.sources]}
        markers={recordOverlay.markers}
        labels={featureOverlay.labels}
        obstacles={[...listControlBoxes(viewport.size), ...recordOverlay.obstacles]}
      />
      {isChoosingOfflineArea ? (
        <OfflineAreaSelector
          viewport={viewport}
          onClose={() => updateFocus({ isChoosingOfflineArea: false })}
        />
      ) : (
        <>
          <View
            pointerEvents="box-none"
            className="absolute inset-x-4 bottom-9 flex-row items-end gap-2"
          >
            <View pointerEvents="box-none" className="flex-1 items-start gap-1.5">
              <MapNotes
                center={camera.center}
                filters={filters}
                features={features}
                records={records}
                offlineAreas={offlineAreas ?? []}
              />
            </View>
            <View className="gap-2">
              <IconButton
                variant="floating"
                icon="layers-outline"
                label={t('map.layers.title')}
                onPress={() => setPanel('layers')}
              />
              <LocateButton tracking={user.tracking} />
            </View>
          </View>
          <MapTopBar
            areaName={area && getAreaName(area)}
            onClearArea={() => updateFocus({ areaId: undefined })}
            tools={tools}
          >
            <FilterChips
              filters={filters}
              speciesName={speciesName}
              onChange={(nextFilters) => updateFocus({ filters: nextFilters })}
              onSearchSpecies={() => setPanel('speciesSearch')}
            />
          </MapTopBar>
        </>
      )}
      {panel === 'speciesSearch' && (
        <View pointerEvents="box-none" className="absolute inset-0 justify-end">
          <SpeciesSearchBar
            onClose={closePanel}
            onSelect={({ id }) => {
              closePanel();
              updateFocus({ filters: { ...filters, group: undefined, speciesId: id } });
            }}
          />
          {/* Keeps the field clear of the raised tab button. */}
          <View className="h-3 bg-surface" />
        </View>
      )}
      <LayerSheet
        isOpen={panel === 'layers'}
        onClose={closePanel}
        switches={switches}
        speciesName={speciesName}
        onSwitch={switchLayer}
      />
      <MapItemSheet item={selectedItem} onClose={() => setSelectedItem(null)} />
    </View>
  );
}
