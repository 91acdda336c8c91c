import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CameraHandle } from '~/adapters/camera/types';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/layout/Screen';
import { useBottomSpacing } from '~/components/layout/useBottomSpacing';
import { EmptyState } from '~/components/states/EmptyState';
import { useReturnResult } from '~/hooks/screenResults';
import { useAdapters } from '~/hooks/useAdapters';

import { CAPTURED_PHOTO } from './screenResults';

const ZOOM_STEP = 0.125;

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

/** Takes one photo. The caller obtains the camera permission first. */
export function CameraScreen({ route }: StaticScreenProps<{ callerKey: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera, device } = useAdapters();
  const { bottomInset } = useBottomSpacing();
  const returnPhoto = useReturnResult(CAPTURED_PHOTO, route.params.callerKey);
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [zoom, setZoom] = useState(0);

  async function takePhoto() {
    setStatus('capturing');
    device.playHaptic('impact');
    try {
      const photo = await cameraRef.current?.takePhoto();
      // The user can close the camera during the capture.
      if (photo && navigation.isFocused()) returnPhoto(photo.uri);
    } catch {
      setStatus('failed');
    }
  }

  if (status === 'failed') {
    return (
      <Screen title={t('observations.photos.take')}>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t('observations.camera.failedTitle')}
          message={t('observations.camera.failedMessage')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => setStatus('starting'),
          }}
        />
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-backdrop" style={{ paddingBottom: bottomInset }}>
      <camera.CameraView
        ref={cameraRef}
        facing="back"
        flash={isFlashOn ? 'on' : 'off'}
        zoom={zoom}
        style={{ flex: 1 }}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      <View className="absolute inset-x-3 top-3 flex-row justify-between">
        <IconButton
          variant="scrim"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <IconButton
          variant="scrim"
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label={t(isFlashOn ? 'observations.camera.flashOff' : 'observations.camera.flashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
      <View className="flex-row items-center justify-evenly py-6">
        <IconButton
          variant="scrim"
          icon="remove-circle-outline"
          label={t('observations.camera.zoomOut')}
          isDisabled={zoom <= 0}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        <Pressable
          role="button"
          aria-label={t('observations.camera.shutter')}
          disabled={status !== 'ready'}
          onPress={takePhoto}
          className={clsx(
            'h-20 w-20 rounded-full border-4 border-on-scrim p-1 active:opacity-60',
            status !== 'ready' && 'opacity-40',
          )}
        >
          <View className="flex-1 rounded-full bg-on-scrim" />
        </Pressable>
        <IconButton
          variant="scrim"
          icon="add-circle-outline"
          label={t('observations.camera.zoomIn')}
          isDisabled={zoom >= 1}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
