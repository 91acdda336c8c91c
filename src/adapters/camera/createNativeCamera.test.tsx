import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';

import { createNativeCamera } from './createNativeCamera';
import type { CameraHandle } from './types';

const takePicture = jest.spyOn(ExpoCameraView.prototype, 'takePictureAsync');

function renderCamera() {
  const { CameraView } = createNativeCamera();
  const ref = createRef<CameraHandle>();
  const onError = jest.fn();
  render(<CameraView ref={ref} facing="back" flash="off" onReady={jest.fn()} onError={onError} />);
  return { ref, onError };
}

test('a photo is taken silently and returned with its size', async () => {
  const photo = { uri: 'file:///cache/a.jpg', width: 4000, height: 3000 };
  takePicture.mockResolvedValue({ ...photo, format: 'jpg' });
  const { ref } = renderCamera();

  expect(await ref.current?.takePhoto()).toEqual(photo);
  expect(takePicture).toHaveBeenCalledWith({ shutterSound: false });
});

test('taking a photo after the viewfinder closes rejects', async () => {
  const handle = renderCamera().ref.current;

  screen.unmount();

  await expect(handle?.takePhoto()).rejects.toThrow('mounted camera');
});

test('a camera that cannot start reports an error', () => {
  const { onError } = renderCamera();

  fireEvent(screen.UNSAFE_getByType(ExpoCameraView), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});
