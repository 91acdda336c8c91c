import type { Schemas } from '~/api/schemas';
import type { IconName } from '~/components/Icon';

import type { Shape } from './drawing/drawing';

export const SHAPE_ICONS: Record<Shape, IconName> = {
  Point: 'location-outline',
  LineString: 'analytics-outline',
  Polygon: 'shapes-outline',
};

export const CATEGORY_ICONS: Record<Schemas['AnnotationCategory'], IconName> = {
  habitat: 'leaf-outline',
  water_source: 'water-outline',
  threat: 'warning-outline',
  sacred_grove: 'flower-outline',
  other: 'location-outline',
};
