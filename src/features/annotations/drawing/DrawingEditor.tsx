import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Chip } from '~/components/forms/Chip';
import { useBottomSpacing } from '~/components/layout/useBottomSpacing';
import { Notice } from '~/components/Notice';
import { LocateButton } from '~/features/observations/location/LocateButton';
import { MapHint } from '~/features/observations/location/MapHint';
import { useAdapters } from '~/hooks/useAdapters';
import { useBackButton } from '~/hooks/useBackButton';
import type { MapCamera } from '~/lib/mercator';

import { SHAPE_ICONS } from '../annotationIcons';
import {
  createDrawing,
  isAtVertexLimit,
  isSelfIntersecting,
  MAX_VERTEX_COUNT,
  reduceDrawing,
  toGeometry,
  type DrawingAction,
  type DrawnGeometry,
  type Shape,
  type UnfinishedShape,
} from './drawing';
import { DrawingMap } from './DrawingMap';
import { DrawingToolbar } from './DrawingToolbar';
import { useDrawingViewport } from './useDrawingViewport';

const TOOLBAR_HEIGHT = 124;

type Props = {
  /** The first is selected at the start. */
  shapes: readonly [Shape, ...Shape[]];
  initialGeometry: DrawnGeometry | null;
  /** A drawing to continue, which replaces `initialGeometry`. It is read once. */
  restoredShape?: UnfinishedShape | null;
  startsAtUserPosition?: boolean;
  /** Where a new drawing starts, instead of the user's position. */
  initialCamera?: MapCamera;
  /** Receives null while there is nothing to restore. */
  onChange?: (shape: UnfinishedShape | null) => void;
  onDone: (geometry: DrawnGeometry) => void;
  onCancel: () => void;
};

/** A full-screen map on which the user draws one valid point, line or polygon. */
export function DrawingEditor({
  shapes,
  initialGeometry,
  restoredShape,
  startsAtUserPosition = false,
  initialCamera,
  onChange,
  onDone,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs, device } = useAdapters();
  const { bottomInset } = useBottomSpacing();
  const { viewport, userPosition, tracking } = useDrawingViewport(
    restoredShape ? { type: 'LineString', coordinates: restoredShape.vertices } : initialGeometry,
    startsAtUserPosition,
    initialCamera,
  );
  const [drawing, dispatch] = useReducer(reduceDrawing, {
    ...createDrawing(shapes[0], initialGeometry),
    ...restoredShape,
  });
  const [isRestored] = useState(Boolean(restoredShape));
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const geometry = useMemo(() => toGeometry(drawing), [drawing]);
  const hasSelfIntersection = useMemo(
    () => geometry !== null && isSelfIntersecting(geometry),
    [geometry],
  );
  const canUndo = drawing.previous !== null;
  const hasChanges = canUndo || isRestored;
  const limitMessage = isAtVertexLimit(drawing)
    ? t('annotations.drawing.vertexLimit', { max: MAX_VERTEX_COUNT })
    : null;
  const errorMessage = hasSelfIntersection
    ? t('annotations.drawing.selfIntersecting')
    : limitMessage;

  const reportChange = useEffectEvent(({ shape, vertices }: UnfinishedShape) =>
    onChange?.(hasChanges && vertices.length > 0 ? { shape, vertices } : null),
  );
  useEffect(() => reportChange(drawing), [drawing]);

  function applyAction(action: DrawingAction) {
    device.playHaptic('selection');
    // A late fix would move the map under the user's finger.
    tracking.stop();
    setSelectedIndex(null);
    dispatch(action);
  }

  async function cancelDrawing() {
    const shouldCancel =
      !hasChanges ||
      (await dialogs.confirm({
        title: t('annotations.drawing.discardTitle'),
        message: t('annotations.drawing.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldCancel) onCancel();
  }

  useBackButton(cancelDrawing);
  // On iOS, panning the map from its left edge would otherwise close the screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View className="flex-1">
      <DrawingMap
        viewport={viewport}
        drawing={drawing}
        userPosition={userPosition}
        selectedIndex={selectedIndex}
        bottomInset={bottomInset + TOOLBAR_HEIGHT}
        onAction={applyAction}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 top-3 flex-row items-start justify-between gap-2"
      >
        {errorMessage ? (
          <Notice tone="danger" message={errorMessage} className="flex-1" />
        ) : (
          <MapHint text={t(`annotations.drawing.hint.${drawing.shape}`)} />
        )}
        <LocateButton tracking={tracking} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 gap-1.5"
        style={{ bottom: bottomInset + 12 }}
      >
        {selectedIndex !== null && (
          <Button
            isCompact
            variant="danger"
            icon="trash-outline"
            label={t('annotations.drawing.removeVertex', { number: selectedIndex + 1 })}
            onPress={() => applyAction({ type: 'remove', index: selectedIndex })}
            className="self-center"
          />
        )}
        {shapes.length > 1 && (
          <View pointerEvents="box-none" className="flex-row flex-wrap justify-center gap-x-2">
            {shapes.map((shape) => (
              <Chip
                key={shape}
                isFloating
                icon={SHAPE_ICONS[shape]}
                label={t(`annotations.shape.${shape}`)}
                isSelected={shape === drawing.shape}
                onPress={() => applyAction({ type: 'setShape', shape })}
              />
            ))}
          </View>
        )}
        <DrawingToolbar
          vertexCount={drawing.vertices.length}
          canUndo={canUndo}
          canFinish={geometry !== null && !hasSelfIntersection}
          onCancel={cancelDrawing}
          onUndo={() => applyAction({ type: 'undo' })}
          onDone={() => geometry && onDone(geometry)}
        />
      </View>
    </View>
  );
}
