import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RecordPhoto } from '~/db/recordTypes';
import { usePhotoSource } from '~/services/usePhotoSource';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

type Props = { photo: RecordPhoto; label: string; onZoomChange: (isZoomed: boolean) => void };

/** A pinch or a double tap enlarges the photo, and a drag then moves it. */
export function ZoomablePhoto({ photo, label, onZoomChange }: Props) {
  const { width, height } = useWindowDimensions();
  const source = usePhotoSource(photo, 'full');
  const thumbnailSource = usePhotoSource(photo, 'thumbnail');
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportScale(finalScale: number) {
    setIsZoomed(finalScale > 1);
    onZoomChange(finalScale > 1);
  }

  function clampOffset(offset: number, length: number) {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(reportScale, scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const finalScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(finalScale));
      scheduleOnRN(reportScale, finalScale);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          placeholder={thumbnailSource}
          contentFit="contain"
          placeholderContentFit="contain"
          style={{ flex: 1 }}
        />
      </Animated.View>
    </GestureDetector>
  );
}
