import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { parseExifDate, parseExifPosition } from './parseExif';
import type { ImageFile, LibraryPhoto, Photos } from './types';

const JPEG_QUALITY = 0.8;

function toLibraryPhoto({ uri, width, height, exif }: ImagePicker.ImagePickerAsset): LibraryPhoto {
  const tags = exif ?? {};
  return { uri, width, height, position: parseExifPosition(tags), takenAt: parseExifDate(tags) };
}

async function compressPhoto(sourceUri: string, maxLongEdgePx: number): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded 12-megapixel bitmap takes 48 MB, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The decoded size is the reliable one: a picker's can be zero or precede the EXIF rotation.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxLongEdgePx) {
      const isLandscape = image.width >= image.height;
      context.resize(isLandscape ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createNativePhotos(): Photos {
  return {
    compressPhoto,
    async pickFromLibrary(maxPhotoCount) {
      const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxPhotoCount > 1,
        selectionLimit: maxPhotoCount,
        exif: true,
      });
      if (result.canceled) return { status: 'cancelled' };
      // Android's fallback picker ignores `selectionLimit`.
      const assets = result.assets.slice(0, maxPhotoCount);
      return { status: 'picked', photos: assets.map(toLibraryPhoto) };
    },
    async getPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      if (!result || !('assets' in result) || result.canceled) return [];
      return result.assets.map(toLibraryPhoto);
    },
  };
}
