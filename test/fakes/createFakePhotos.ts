import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Files } from '~/adapters/files/types';
import type { ImageFile, LibraryPhoto, LibraryPickResult, Photos } from '~/adapters/photos/types';

const PHOTO_FILE = path.join(__dirname, '../fixtures/photo.jpg');
const DEFAULT_SIZE = { width: 4000, height: 3000 };

type PhotoOverrides = Partial<Omit<LibraryPhoto, 'uri'>>;

/** `unanswered` leaves the picker open for ever, for a test that ends the process. */
type LibraryAnswer = PhotoOverrides[] | 'cancelled' | 'denied' | 'unanswered';

export interface FakePhotos extends Photos {
  /** Writes a valid JPEG with unique bytes to the cache. Its stated size is nominal. */
  createPhoto(overrides?: PhotoOverrides): Promise<LibraryPhoto>;
  /** Sets the outcome of the next pick. With none queued, the user picks one photo without EXIF. */
  queueLibraryAnswer(answer: LibraryAnswer): void;
  setPendingPhotos(photos: PhotoOverrides[]): void;
  /** The result of each `compressPhoto` call. */
  compressedPhotos: ImageFile[];
}

export function createFakePhotos(files: Files): FakePhotos {
  const sizesByUri = new Map<string, { width: number; height: number }>();
  const libraryAnswers: LibraryAnswer[] = [];
  const compressedPhotos: ImageFile[] = [];
  let pendingPhotos: PhotoOverrides[] = [];

  async function createPhoto(overrides: PhotoOverrides = {}): Promise<LibraryPhoto> {
    const id = randomUUID();
    // Decoders ignore bytes after the end-of-image marker.
    const bytes = Buffer.concat([readFileSync(PHOTO_FILE), Buffer.from(id)]);
    const uri = await files.writeCacheFile(`${id}.jpg`, bytes);
    const photo = { uri, ...DEFAULT_SIZE, position: null, takenAt: null, ...overrides };
    sizesByUri.set(uri, photo);
    return photo;
  }

  const createPhotos = (list: PhotoOverrides[]) => Promise.all(list.map(createPhoto));

  return {
    createPhoto,
    compressedPhotos,
    async pickFromLibrary(maxPhotoCount) {
      const answer = libraryAnswers.shift() ?? [{}];
      if (answer === 'unanswered') return new Promise<LibraryPickResult>(() => {});
      if (typeof answer === 'string') return { status: answer };
      return { status: 'picked', photos: await createPhotos(answer.slice(0, maxPhotoCount)) };
    },
    getPendingPhotos: () => createPhotos(pendingPhotos.splice(0)),
    async compressPhoto(sourceUri, maxLongEdgePx) {
      const bytes = await files.readBytes(sourceUri);
      const { width, height } = sizesByUri.get(sourceUri) ?? DEFAULT_SIZE;
      const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
      const photo = {
        uri: await files.writeCacheFile(`${randomUUID()}.jpg`, bytes),
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
      compressedPhotos.push(photo);
      return photo;
    },
    queueLibraryAnswer: (answer) => void libraryAnswers.push(answer),
    setPendingPhotos(photos) {
      pendingPhotos = [...photos];
    },
  };
}
