import type { Geometry } from 'geojson';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapSource } from '~/adapters/map/types';
import { IconButton } from '~/components/IconButton';
import { useMapColors } from '~/features/map/base/useMapColors';
import { BaseMap } from '~/features/map/BaseMap';
import { buildObscuredCellLayers, buildShapeLayers } from '~/features/map/layers/shapeLayers';
import { useMapViewport } from '~/features/map/useMapViewport';
import { useOpenMap } from '~/features/map/useOpenMap';
import { isInsideIndia } from '~/features/observations/location/coordinates';
import {
  getGeometryBounds,
  getObscuredCell,
  toCollection,
  toFeature,
  toPoint,
} from '~/lib/geoJson';

import type { Project } from '../projectQueries';

const MAP_HEIGHT = 200;

function toFeatureCollection(geometries: Geometry[]) {
  return toCollection(geometries.map((geometry) => toFeature(geometry)));
}

/** A position abroad is usually a mistake, and framing it would move the rest out of view. */
function getFramedBounds(areas: Geometry[], positions: Project['positions']) {
  const toGeometry = (position: Project['positions'][number]) =>
    position.isObscured ? getObscuredCell(position) : toPoint(position);
  const positionsInIndia = positions.filter(isInsideIndia);
  const framedPositions = areas.length + positionsInIndia.length > 0 ? positionsInIndia : positions;
  return getGeometryBounds({
    type: 'GeometryCollection',
    geometries: [...areas, ...framedPositions.map(toGeometry)],
  });
}

/** The project's area and its latest records. It needs at least one of the two. */
export function ProjectMap({ areaGeo, positions }: Pick<Project, 'areaGeo' | 'positions'>) {
  const { t } = useTranslation();
  const colors = useMapColors();
  const openMap = useOpenMap();

  const { bounds, sources } = useMemo(() => {
    const areas = areaGeo ? [areaGeo] : [];
    const cells = positions.filter(({ isObscured }) => isObscured).map(getObscuredCell);
    const points = positions.filter(({ isObscured }) => !isObscured).map(toPoint);
    const pointOutlineColor = colors.markerOutline;
    const areaLayers = buildShapeLayers('area', { color: colors.zone, pointOutlineColor });
    const pointLayers = buildShapeLayers('points', { color: colors.selection, pointOutlineColor });
    return {
      bounds: getFramedBounds(areas, positions),
      sources: [
        { id: 'area', data: toFeatureCollection(areas), layers: areaLayers },
        {
          id: 'cells',
          data: toFeatureCollection(cells),
          layers: buildObscuredCellLayers('cells', colors.selection),
        },
        { id: 'points', data: toFeatureCollection(points), layers: pointLayers },
      ] satisfies MapSource[],
    };
  }, [areaGeo, positions, colors]);

  const viewport = useMapViewport(bounds, MAP_HEIGHT);
  const { fitBounds } = viewport;
  useEffect(() => fitBounds(bounds), [fitBounds, bounds]);

  return (
    <View style={{ height: MAP_HEIGHT }}>
      <BaseMap
        viewport={viewport}
        accessibilityLabel={t('projects.form.area')}
        sources={sources}
        isInteractive={false}
      />
      <View className="absolute right-3 top-3">
        <IconButton
          variant="floating"
          icon="expand-outline"
          label={t('observations.detail.openMap')}
          onPress={() => openMap({ bounds })}
        />
      </View>
    </View>
  );
}
