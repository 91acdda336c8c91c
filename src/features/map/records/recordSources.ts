import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';

import type { MapLayer, MapSource } from '~/adapters/map/types';
import { getObscuredCell, toCollection, toFeature, toPoint } from '~/lib/geoJson';
import type { ColorScheme } from '~/theme/colors';
import { MAP_COLORS, type MapColors } from '~/theme/mapColors';
import { TAXON_COLORS } from '~/theme/taxonColors';

import { buildObscuredCellLayers } from '../layers/shapeLayers';
import { getMarkRadius, type RecordMark } from './clusterMarks';

/** Below this zoom a 0.1° cell is smaller than a point, so it is drawn as a translucent dot. */
const CELL_MIN_ZOOM = 7;
const HALO_WIDTH = 4;
const LARGE_CLUSTER_COUNT = 100;

export function getMarkId({ record, lat, lng }: RecordMark): string {
  return record?.id ?? `cluster-${lng}-${lat}`;
}

/** Small clusters are paler, which emphasises the large ones. */
export function getClusterColors(count: number, colors: MapColors) {
  return count < LARGE_CLUSTER_COUNT
    ? { fill: colors.smallCluster, stroke: colors.cluster, text: colors.smallClusterText }
    : { fill: colors.cluster, stroke: colors.markerOutline, text: colors.clusterText };
}

function buildMarkLayers(sourceId: string, strokeWidth: number): MapLayer[] {
  return [
    {
      id: `${sourceId}-halo`,
      type: 'circle',
      paint: {
        circleColor: ['get', 'haloColor'],
        circleRadius: ['get', 'haloRadius'],
        circleOpacity: 0.18,
      },
    },
    {
      id: `${sourceId}-circle`,
      type: 'circle',
      paint: {
        circleColor: ['get', 'color'],
        circleRadius: ['get', 'radius'],
        circleOpacity: 1,
        circleStrokeColor: ['get', 'strokeColor'],
        circleStrokeWidth: strokeWidth,
      },
    },
  ];
}

interface RecordSourceOptions {
  scheme: ColorScheme;
  t: TFunction;
}

/** Each feature's `id` is `getMarkId` of its mark. */
export function buildRecordSources(
  { sent, unsent }: Record<'sent' | 'unsent', RecordMark[]>,
  { scheme, t }: RecordSourceOptions,
): MapSource[] {
  const colors = MAP_COLORS[scheme];

  function describeMark(mark: RecordMark) {
    const group = mark.record && (mark.record.group ?? 'unknown');
    const clusterColors = getClusterColors(mark.count, colors);
    const color = group ? TAXON_COLORS[group][scheme] : colors.cluster;
    const radius = getMarkRadius(mark.count);
    return {
      id: getMarkId(mark),
      label: group ? t(`common.groups.${group}`) : t('map.recordCount', { count: mark.count }),
      color: group ? color : clusterColors.fill,
      haloColor: color,
      strokeColor: group ? colors.markerOutline : clusterColors.stroke,
      radius,
      haloRadius: mark.count < LARGE_CLUSTER_COUNT ? 0 : radius + HALO_WIDTH + 1,
    };
  }

  const toCircle = (mark: RecordMark): Feature => toFeature(toPoint(mark), describeMark(mark));
  const toCell = (mark: RecordMark): Feature =>
    toFeature(getObscuredCell(mark), describeMark(mark));
  const toUnsentCircle = (mark: RecordMark): Feature =>
    toFeature(toPoint(mark), {
      ...describeMark(mark),
      color: colors.markerOutline,
      strokeColor: colors.unsent,
      haloColor: colors.unsent,
      haloRadius: getMarkRadius(mark.count) + 2 * HALO_WIDTH,
    });
  const isObscuredPoint = ({ isObscured, count }: RecordMark) => isObscured && count === 1;

  return [
    {
      id: 'obscured-cells',
      data: toCollection(sent.filter(({ isObscured }) => isObscured).map(toCell)),
      layers: buildObscuredCellLayers('obscured-cells', ['get', 'haloColor']).map((layer) => ({
        ...layer,
        minZoom: CELL_MIN_ZOOM,
      })),
    },
    {
      id: 'obscured-dots',
      data: toCollection(sent.filter(isObscuredPoint).map(toCircle)),
      layers: [5, 9].map((circleRadius) => ({
        id: `obscured-dots-${circleRadius}`,
        type: 'circle',
        maxZoom: CELL_MIN_ZOOM,
        paint: { circleColor: ['get', 'color'], circleRadius, circleOpacity: 0.3 },
      })),
    },
    {
      id: 'records',
      data: toCollection(sent.filter((mark) => !isObscuredPoint(mark)).map(toCircle)),
      layers: buildMarkLayers('records', 1.5),
    },
    {
      id: 'unsent-records',
      data: toCollection(unsent.map(toUnsentCircle)),
      layers: buildMarkLayers('unsent-records', 3),
    },
  ];
}
