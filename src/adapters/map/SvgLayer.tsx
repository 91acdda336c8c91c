import { Circle, Path } from 'react-native-svg';

import { toLngLat, type LngLat, type ScreenPoint } from '~/lib/mercator';

import { buildPathData, getPaintValue } from './svgShapes';
import type { MapLayer, MapSource } from './types';

interface SvgLayerProps {
  source: MapSource;
  layer: MapLayer;
  project: (position: LngLat) => ScreenPoint;
}

export function SvgLayer({ source: { data, onFeaturePress }, layer, project }: SvgLayerProps) {
  return data.features.map((feature, index) => {
    const onPress = onFeaturePress && (() => onFeaturePress(String(feature.properties?.id)));
    if (layer.type === 'circle') {
      if (feature.geometry.type !== 'Point' || 'circleBlur' in layer.paint) return null;
      const { circleColor, circleRadius, circleStrokeColor } = layer.paint;
      const { x, y } = project(toLngLat(feature.geometry.coordinates));
      return (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={getPaintValue(circleRadius, feature)}
          fill={getPaintValue(circleColor, feature)}
          fillOpacity={layer.paint.circleOpacity}
          stroke={circleStrokeColor && getPaintValue(circleStrokeColor, feature)}
          strokeWidth={layer.paint.circleStrokeWidth}
          onPress={onPress}
        />
      );
    }
    const pathData = buildPathData(feature.geometry, layer.type, project);
    if (!pathData) return null;
    return layer.type === 'fill' ? (
      <Path
        key={index}
        d={pathData}
        fillRule="evenodd"
        fill={getPaintValue(layer.paint.fillColor, feature)}
        fillOpacity={layer.paint.fillOpacity}
        onPress={onPress}
      />
    ) : (
      <Path
        key={index}
        d={pathData}
        fill="none"
        stroke={getPaintValue(layer.paint.lineColor, feature)}
        strokeWidth={layer.paint.lineWidth}
        strokeOpacity={layer.paint.lineOpacity}
        strokeDasharray={layer.paint.lineDasharray?.map((length) => length * layer.paint.lineWidth)}
        strokeLinejoin="round"
        onPress={onPress}
      />
    );
  });
}
