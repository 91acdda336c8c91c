import { Camera as ExpoCamera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import type { Camera, CameraViewProps } from './types';

function CameraView({ ref, onReady, onError, ...viewProps }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // A shutter sound disturbs animals.
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePhoto requires a mounted camera that is ready');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <ExpoCameraView
      {...viewProps}
      ref={cameraRef}
      // The interface is locked to portrait; this keeps a photo taken sideways upright on iOS.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionStatus),
    CameraView,
  };
}
