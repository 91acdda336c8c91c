import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, CameraViewProps } from '~/adapters/camera/types';

import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakePhotos } from './createFakePhotos';

export function createFakeCamera(photos: FakePhotos): Camera & FakePermission {
  function CameraView({ ref, style, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => photos.createPhoto() }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => {
      reportReady();
    }, []);
    return <View style={style} />;
  }

  return { ...createFakePermission(), CameraView };
}
