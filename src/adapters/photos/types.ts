/** An image in the cache directory, which the system can purge at any time. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface LibraryPhoto extends ImageFile {
  /** From EXIF; null when the tags are absent or invalid. */
  position: { lat: number; lng: number } | null;
  /** From EXIF; a time without an offset is read as India time. */
  takenAt: Date | null;
}

export type LibraryPickResult =
  { status: 'picked'; photos: LibraryPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface Photos {
  /** Opens the system photo picker. Android can end the process meanwhile: save the draft first. */
  pickFromLibrary(maxPhotoCount: number): Promise<LibraryPickResult>;
  /** Returns, once, the photos of a pick during which Android ended the process. */
  getPendingPhotos(): Promise<LibraryPhoto[]>;
  /** Re-encodes as an upright JPEG without metadata. A smaller image is not enlarged. */
  compressPhoto(uri: string, maxLongEdgePx: number): Promise<ImageFile>;
}
