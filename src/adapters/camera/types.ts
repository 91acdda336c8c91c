import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionControl } from '../permissions/types';
import type { ImageFile } from '../photos/types';

export interface CameraHandle {
  /** Valid after `onReady`. Pass the result through `Photos.compressPhoto` before storing it. */
  takePhoto(): Promise<ImageFile>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  facing: 'back' | 'front';
  flash: 'off' | 'on' | 'auto';
  /** From 0 (none, the default) to 1 (the device's maximum). */
  zoom?: number;
  style?: StyleProp<ViewStyle>;
  onReady(): void;
  /** The camera could not start. */
  onError(error: Error): void;
}

export interface Camera extends PermissionControl {
  /** The viewfinder, without controls. Mount one at a time, once the permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
