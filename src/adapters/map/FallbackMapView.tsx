import clamp from 'lodash/clamp';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { projectToScreen, unprojectFromScreen, type LngLat, type Size } from '~/lib/mercator';

import { SvgLayer } from './SvgLayer';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapMarker, type MapViewProps } from './types';

const NO_TRANSFORM = { x: 0, y: 0, scale: 1 };
const ANCHOR_TRANSFORMS: Record<MapMarker['anchor'], ViewStyle['transform']> = {
  center: [{ translateX: '-50%' }, { translateY: '-50%' }],
  bottom: [{ translateX: '-50%' }, { translateY: '-100%' }],
  left: [{ translateY: '-50%' }],
  right: [{ translateX: '-100%' }, { translateY: '-50%' }],
};

type MapDrawingProps = Pick<MapViewProps, 'camera' | 'sources' | 'onPress'> & { size: Size };

const MapDrawing = memo(function MapDrawing({ camera, sources, onPress, size }: MapDrawingProps) {
  const project = (position: LngLat) => projectToScreen(position, camera, size);
  return (
    <Svg
      width={size.width}
      height={size.height}
      onPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
        onPress?.(unprojectFromScreen({ x, y }, camera, size))
      }
    >
      {sources.map((source) => (
        <G key={source.id}>
          {source.layers
            .filter(
              ({ minZoom = 0, maxZoom = Infinity }) =>
                camera.zoom >= minZoom && camera.zoom < maxZoom,
            )
            .map((layer) => (
              <SvgLayer key={layer.id} source={source} layer={layer} project={project} />
            ))}
        </G>
      ))}
    </Svg>
  );
});

/**
 * Draws the sources as SVG where Mapbox cannot start. A gesture moves the finished drawing, which
 * is projected again when the gesture ends. Markers do not drag.
 */
export function FallbackMapView(props: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [transform, setTransform] = useState(NO_TRANSFORM);
  const [movement, setMovement] = useState({ from: props.camera, to: props.camera });
  const camera = movement.from === props.camera ? movement.to : props.camera;
  const project = (position: LngLat) => projectToScreen(position, camera, size);

  // A requested camera applies without an animation, so it is at rest immediately.
  const reportCamera = useEffectEvent(props.onCameraChange);
  useEffect(() => reportCamera(props.camera), [props.camera]);

  function applyTransform({ x, y, scale }: typeof NO_TRANSFORM) {
    const nextCamera = {
      center: unprojectFromScreen({ x: size.width / 2 - x, y: size.height / 2 - y }, camera, size),
      zoom: clamp(camera.zoom + Math.log2(scale), MIN_MAP_ZOOM, MAX_MAP_ZOOM),
    };
    setMovement({ from: props.camera, to: nextCamera });
    setTransform(NO_TRANSFORM);
    props.onCameraChange(nextCamera);
  }

  const pan = Gesture.Pan()
    .enabled(props.isInteractive)
    .maxPointers(1)
    .runOnJS(true)
    .onUpdate((event) => setTransform({ x: event.translationX, y: event.translationY, scale: 1 }))
    .onEnd((event) => applyTransform({ x: event.translationX, y: event.translationY, scale: 1 }));
  const pinch = Gesture.Pinch()
    .enabled(props.isInteractive)
    .runOnJS(true)
    .onUpdate(({ scale }) => setTransform({ x: 0, y: 0, scale }))
    .onEnd(({ scale }) => applyTransform({ x: 0, y: 0, scale }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, pan)}>
      <View
        accessibilityLabel={props.accessibilityLabel}
        style={[styles.frame, { backgroundColor: props.backgroundColor }]}
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      >
        <View
          style={{
            transform: [
              { translateX: transform.x },
              { translateY: transform.y },
              { scale: transform.scale },
            ],
          }}
        >
          <MapDrawing sources={props.sources} onPress={props.onPress} camera={camera} size={size} />
          {props.markers.map(({ id, position, anchor, content }) => {
            const { x, y } = project(position);
            const style = { left: x, top: y, transform: ANCHOR_TRANSFORMS[anchor] };
            return (
              <View key={id} style={[styles.marker, style]}>
                {content}
              </View>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', pointerEvents: 'none' },
});
