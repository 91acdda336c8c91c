import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { toLngLat } from '~/lib/mercator';

import type { DrawnGeometry } from './drawing/drawing';

type Props = {
  geometry: DrawnGeometry;
  accessibilityLabel: string;
  height: number;
  /** Draws the 0.1° cell around a point. */
  isObscured?: boolean;
  onPress?: () => void;
};

export function AnnotationMap({ geometry, ...props }: Props) {
  if (geometry.type !== 'Point')
    return <EmbeddedMap {...props} geometry={geometry} geometryKind="annotation" />;
  const [lng, lat] = toLngLat(geometry.coordinates);
  return <EmbeddedMap {...props} pin={{ lat, lng }} />;
}
