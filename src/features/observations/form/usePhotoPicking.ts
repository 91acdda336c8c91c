import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import type { LibraryPhoto } from '~/adapters/photos/types';
import { getErrorCode } from '~/api/errors';
import type { FormDraft } from '~/features/drafts/useFormDraft';
import { useScreenResult } from '~/hooks/screenResults';
import { useAdapters } from '~/hooks/useAdapters';
import { useAppReturn } from '~/hooks/useAppReturn';
import { useSettings } from '~/hooks/useSettings';

import { storePhoto } from '../photos/storePhoto';
import { CAPTURED_PHOTO } from '../screenResults';
import { OBSERVATION_LIMITS } from './observationSchema';
import type { ObservationValues } from './observationValues';

export const MAX_PHOTO_COUNT = OBSERVATION_LIMITS.photoKeys.maxItems;

export type PhotoProblem =
  'cameraDenied' | 'cameraBlocked' | 'libraryDenied' | 'storageFull' | 'failed';

export type PhotoPicking = ReturnType<typeof usePhotoPicking>;

function getPhotoProblem(error: unknown): PhotoProblem {
  return getErrorCode(error) === 'phone_storage_full' ? 'storageFull' : 'failed';
}

function getPhotoOrigin(photos: LibraryPhoto[]): ObservationValues['photoOrigin'] {
  const photo = photos.find(({ position }) => position) ?? photos.find(({ takenAt }) => takenAt);
  return { position: photo?.position ?? null, takenAt: photo?.takenAt?.toISOString() ?? null };
}

/** Adds photos from the camera and the library to the enclosing form. */
export function usePhotoPicking(draft: FormDraft) {
  const navigation = useNavigation();
  const adapters = useAdapters();
  const photoSize = useSettings((settings) => settings.photoSize);
  const { getValues, setValue } = useFormContext<ObservationValues>();
  const [pendingCount, setPendingCount] = useState(0);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const callerKey = useScreenResult(CAPTURED_PHOTO, (uri) => addPhotos([uri]));

  const countFreeSlots = () => MAX_PHOTO_COUNT - getValues('photos').length - pendingCount;

  async function addPhotos(uris: string[]) {
    const acceptedUris = uris.slice(0, countFreeSlots());
    setPendingCount((count) => count + acceptedUris.length);
    // One at a time: decoding several large photos together exhausts a small phone's memory.
    for (const uri of acceptedUris) {
      try {
        const photo = await storePhoto(adapters, uri, photoSize);
        setValue('photos', [...getValues('photos'), photo]);
        await draft.flush();
      } catch (error) {
        setProblem(getPhotoProblem(error));
      }
      setPendingCount((count) => count - 1);
    }
  }

  async function addLibraryPhotos(pickPhotos: () => Promise<LibraryPhoto[]>) {
    const photos = await pickPhotos().catch((error: unknown) => {
      setProblem(getPhotoProblem(error));
      return [];
    });
    setValue('isLibraryOpen', false);
    // The first photo may be from another day and place. Later ones do not change either.
    if (photos.length > 0 && getValues('photos').length === 0) {
      setValue('photoOrigin', getPhotoOrigin(photos));
    }
    await addPhotos(photos.map(({ uri }) => uri));
    if (getValues('photos').length === 0) setValue('photoOrigin', null);
  }

  async function openLibrary() {
    setProblem(null);
    setValue('isLibraryOpen', true);
    await draft.flush();
    await addLibraryPhotos(async () => {
      const result = await adapters.photos.pickFromLibrary(countFreeSlots());
      if (result.status === 'denied') setProblem('libraryDenied');
      return result.status === 'picked' ? result.photos : [];
    });
  }

  async function openCamera() {
    setProblem(null);
    await draft.flush();
    const permission = await adapters.camera.requestPermission();
    if (permission === 'granted') navigation.navigate('Camera', { callerKey });
    else setProblem(permission === 'blocked' ? 'cameraBlocked' : 'cameraDenied');
  }

  function removePhoto(removedIndex: number) {
    const photos = getValues('photos').filter((_, index) => index !== removedIndex);
    setValue('photos', photos);
    if (photos.length === 0) setValue('photoOrigin', null);
  }

  useAppReturn(async () => {
    const isCameraRefused = problem === 'cameraBlocked' || problem === 'cameraDenied';
    if (isCameraRefused && (await adapters.camera.getPermission()) === 'granted') setProblem(null);
  });

  const recoverPendingPhotos = useEffectEvent(async () => {
    if (getValues('isLibraryOpen'))
      await addLibraryPhotos(() => adapters.photos.getPendingPhotos());
  });
  useEffect(() => void recoverPendingPhotos(), []);

  return { pendingCount, problem, openCamera, openLibrary, removePhoto };
}
