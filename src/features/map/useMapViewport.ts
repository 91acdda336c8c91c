import clamp from 'lodash/clamp';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '~/adapters/map/types';
import {
  fitCamera,
  getVisibleBounds,
  type Bounds,
  type MapCamera,
  type Size,
} from '~/lib/mercator';

export const INDIA_BOUNDS: Bounds = [69.5, 6.5, 96, 37];
const FIT_OPTIONS = { padding: 24, maxZoom: 14 };

export type CameraTarget = MapCamera | Bounds;

/** The part of the world in view when the camera last came to rest. */
export interface MapExtent {
  camera: MapCamera;
  bounds: Bounds;
}

export interface MapViewport extends MapExtent {
  size: Size;
  moveTo: (camera: MapCamera) => void;
  fitBounds: (bounds: Bounds) => void;
  /** These three connect the viewport to `BaseMap`. */
  requestedCamera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  onResize: (size: Size) => void;
}

function resolveCamera(target: CameraTarget, size: Size): MapCamera {
  const { center, zoom } = Array.isArray(target) ? fitCamera(target, size, FIT_OPTIONS) : target;
  return { center, zoom: clamp(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM) };
}

/** The camera of one `BaseMap`. Until it is laid out, the map counts as large as the window. */
export function useMapViewport(
  initialTarget: CameraTarget = INDIA_BOUNDS,
  estimatedHeight?: number,
): MapViewport {
  const windowSize = useWindowDimensions();
  const [state, setState] = useState(() => {
    const size = { width: windowSize.width, height: estimatedHeight ?? windowSize.height };
    const camera = resolveCamera(initialTarget, size);
    return { target: initialTarget, size, camera, requestedCamera: camera, isMeasured: false };
  });

  const requestTarget = useCallback((target: CameraTarget) => {
    setState((current) => ({
      ...current,
      target,
      requestedCamera: resolveCamera(target, current.size),
    }));
  }, []);

  const onCameraChange = useCallback((camera: MapCamera) => {
    setState((current) => ({ ...current, camera }));
  }, []);

  // Only the first layout fits the target again: a later one would undo the user's panning.
  const onResize = useCallback((size: Size) => {
    if (size.width === 0 || size.height === 0) return;
    setState((current) => {
      if (current.isMeasured) return { ...current, size };
      const camera = resolveCamera(current.target, size);
      return { ...current, size, camera, requestedCamera: camera, isMeasured: true };
    });
  }, []);

  return useMemo(
    () => ({
      camera: state.camera,
      bounds: getVisibleBounds(state.camera, state.size),
      size: state.size,
      requestedCamera: state.requestedCamera,
      moveTo: requestTarget,
      fitBounds: requestTarget,
      onCameraChange,
      onResize,
    }),
    [state, requestTarget, onCameraChange, onResize],
  );
}
