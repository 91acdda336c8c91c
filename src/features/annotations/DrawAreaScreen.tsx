import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Polygon } from 'geojson';

import { useReturnResult } from '~/hooks/screenResults';

import { DrawingEditor } from './drawing/DrawingEditor';
import { DRAWN_AREA } from './useAreaDrawing';

type Props = StaticScreenProps<{ callerKey: string; polygon?: Polygon }>;

/** Opened through `useAreaDrawing`. */
export function DrawAreaScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  const returnPolygon = useReturnResult(DRAWN_AREA, params.callerKey);

  return (
    <DrawingEditor
      shapes={['Polygon']}
      initialGeometry={params.polygon ?? null}
      onDone={(geometry) => geometry.type === 'Polygon' && returnPolygon(geometry)}
      onCancel={navigation.goBack}
    />
  );
}
