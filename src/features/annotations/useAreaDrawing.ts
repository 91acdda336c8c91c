import { useNavigation } from '@react-navigation/native';
import type { Polygon } from 'geojson';

import { useScreenResult, type ScreenResult } from '~/hooks/screenResults';

import { polygonSchema } from './drawing/geometrySchemas';

export const DRAWN_AREA: ScreenResult<Polygon> = { paramName: 'drawnArea', schema: polygonSchema };

/**
 * Returns a function that opens the drawing screen, optionally on an existing polygon. `onDrawn`
 * receives the valid polygon that the user confirms. Call it from a screen of the root stack.
 */
export function useAreaDrawing(onDrawn: (polygon: Polygon) => void): (polygon?: Polygon) => void {
  const navigation = useNavigation();
  const callerKey = useScreenResult(DRAWN_AREA, onDrawn);
  return (polygon) => navigation.navigate('DrawArea', { callerKey, polygon });
}
