import type { MapLayer, PaintValue } from '~/adapters/map/types';

interface ShapeStyle {
  color: PaintValue<string>;
  pointOutlineColor: string;
  fillOpacity?: number;
  lineWidth?: number;
  lineOpacity?: number;
  pointRadius?: number;
}

/** Layers that draw any mix of polygons, lines and points in one colour. */
export function buildShapeLayers(
  sourceId: string,
  {
    color,
    pointOutlineColor,
    fillOpacity = 0.18,
    lineWidth = 2,
    lineOpacity = 1,
    pointRadius = 6,
  }: ShapeStyle,
): MapLayer[] {
  return [
    { id: `${sourceId}-fill`, type: 'fill', paint: { fillColor: color, fillOpacity } },
    { id: `${sourceId}-line`, type: 'line', paint: { lineColor: color, lineWidth, lineOpacity } },
    {
      id: `${sourceId}-point`,
      type: 'circle',
      paint: {
        circleColor: color,
        circleRadius: pointRadius,
        circleOpacity: 1,
        circleStrokeColor: pointOutlineColor,
        circleStrokeWidth: pointRadius / 3,
      },
    },
  ];
}

/** A blurred edge says that the record is somewhere in the cell. */
export function buildObscuredCellLayers(sourceId: string, color: PaintValue<string>): MapLayer[] {
  return [
    { id: `${sourceId}-fill`, type: 'fill', paint: { fillColor: color, fillOpacity: 0.16 } },
    {
      id: `${sourceId}-edge`,
      type: 'line',
      paint: { lineColor: color, lineWidth: 5, lineBlur: 5, lineOpacity: 0.45 },
    },
  ];
}
