import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, CameraViewProps } from '~/adapters/camera/types';

import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakePhotos } from './createFakePhotos';

export interface FakeCamera extends Camera, FakePermission {
  /** While true, a newly mounted viewfinder reports an error instead of becoming ready. */
  setUnavailable(isUnavailable: boolean): void;
}

export function createFakeCamera(photos: FakePhotos): FakeCamera {
  let isUnavailable = false;

  function CameraView({ ref, style, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => photos.createPhoto() }));
    const startCamera = useEffectEvent(() =>
      isUnavailable ? onError(new Error('The camera is unavailable')) : onReady(),
    );
    useEffect(() => {
      startCamera();
    }, []);
    return <View testID="camera-view" style={style} />;
  }

  return {
    ...createFakePermission(),
    CameraView,
    setUnavailable(value) {
      isUnavailable = value;
    },
  };
}
