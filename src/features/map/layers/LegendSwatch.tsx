import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { TAXON_COLORS } from '~/theme/taxonColors';
import { useTheme } from '~/theme/ThemeProvider';

import { useMapColors } from '../base/useMapColors';
import type { LayerName } from './useLayerSwitches';

export type SwatchName = LayerName | 'cluster' | 'record' | 'obscured' | 'unsent';

const SHAPE_PATH = 'M9 17 17 8l13 4 2 12-9 8-12-3Z';

/** A miniature of what a layer or mark looks like on the map. */
export function LegendSwatch({ name, size = 40 }: { name: SwatchName; size?: number }) {
  const { scheme } = useTheme();
  const colors = useMapColors();
  const birdColor = TAXON_COLORS.birds[scheme];

  const drawDot = (
    cx: number,
    cy: number,
    r: number,
    fill: string,
    stroke = colors.markerOutline,
  ) => <Circle cx={cx} cy={cy} r={r} fill={fill} stroke={stroke} strokeWidth={r / 3.5} />;
  const drawShape = (color: string, strokeWidth: number, path = SHAPE_PATH) => (
    <Path
      d={path}
      fill={color}
      fillOpacity={0.3}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );

  const drawings: Record<SwatchName, ReactNode> = {
    observations: (
      <>
        {drawDot(15, 16, 8, colors.cluster)}
        {drawDot(29, 21, 4.5, birdColor)}
        {drawDot(19, 30, 4.5, TAXON_COLORS.mammals[scheme])}
      </>
    ),
    range: drawShape(colors.range, 1, 'M7 22C5 10 18 6 24 11s12 6 9 15-12 4-16 6-9-3-10-10Z'),
    habitats: (
      <>
        {drawShape(colors.habitat, 0.5, 'M6 6h28v8L20 22 6 18Z')}
        {drawShape(colors.zone, 0.5, 'M6 18l14 4 14-8v20H6Z')}
      </>
    ),
    zones: drawShape(colors.zone, 1.5),
    obis: (
      <>
        {drawDot(13, 15, 4, colors.obis)}
        {drawDot(27, 18, 4, colors.obis)}
        {drawDot(18, 28, 4, colors.obis)}
      </>
    ),
    annotations: drawShape(colors.annotation, 2, 'M9 29 14 10l17 6-4 15Z'),
    cluster: (
      <>
        <Circle cx={20} cy={20} r={15} fill={colors.cluster} fillOpacity={0.2} />
        {drawDot(20, 20, 11, colors.cluster)}
      </>
    ),
    record: drawDot(20, 20, 7, birdColor),
    obscured: (
      <Rect
        x={9}
        y={9}
        width={22}
        height={22}
        rx={2}
        fill={birdColor}
        fillOpacity={0.2}
        stroke={birdColor}
        strokeOpacity={0.25}
        strokeWidth={4}
      />
    ),
    unsent: drawDot(20, 20, 8, colors.markerOutline, colors.unsent),
  };

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Rect width={40} height={40} rx={10} fill={name === 'obis' ? colors.sea : colors.land} />
      {drawings[name]}
    </Svg>
  );
}
