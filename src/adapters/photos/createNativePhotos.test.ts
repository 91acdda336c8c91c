import { createNativePhotos } from './createNativePhotos';

const mockRequestPermission = jest.fn();
const mockLaunchLibrary = jest.fn();
const mockGetPendingResult = jest.fn();
const mockManipulate = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: () => mockRequestPermission(),
  launchImageLibraryAsync: () => mockLaunchLibrary(),
  getPendingResultAsync: () => mockGetPendingResult(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulate() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ASSET = { uri: 'file:///cache/a.heic', width: 4000, height: 3000 };
const photos = createNativePhotos();

beforeEach(() => mockRequestPermission.mockResolvedValue({ granted: true }));

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/b.jpg', width, height });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  mockManipulate.mockReturnValue(context);
  return { image, context };
}

describe('pickFromLibrary', () => {
  test('a photo carries its EXIF position and date', async () => {
    const exif = {
      GPSLatitude: 10.34,
      GPSLongitude: 76.97,
      DateTimeOriginal: '2024:07:15 11:30:00',
    };
    mockLaunchLibrary.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, exif }] });

    expect(await photos.pickFromLibrary(5)).toEqual({
      status: 'picked',
      photos: [
        { ...ASSET, position: { lat: 10.34, lng: 76.97 }, takenAt: new Date('2024-07-15T06:00Z') },
      ],
    });
  });

  test('photos beyond the limit are left out', async () => {
    mockLaunchLibrary.mockResolvedValue({ canceled: false, assets: [ASSET, ASSET, ASSET] });

    expect(await photos.pickFromLibrary(2)).toMatchObject({ photos: [ASSET, ASSET] });
  });

  test('closing the picker is reported as cancelled', async () => {
    mockLaunchLibrary.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickFromLibrary(5)).toEqual({ status: 'cancelled' });
  });

  test('a refused permission is reported as denied', async () => {
    mockRequestPermission.mockResolvedValue({ granted: false });

    expect(await photos.pickFromLibrary(5)).toEqual({ status: 'denied' });
  });
});

describe('getPendingPhotos', () => {
  test('a pick that outlived the process is returned', async () => {
    mockGetPendingResult.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await photos.getPendingPhotos()).toMatchObject([ASSET]);
  });

  test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'failed' }])(
    'the result %j has no photos',
    async (result) => {
      mockGetPendingResult.mockResolvedValue(result);

      expect(await photos.getPendingPhotos()).toEqual([]);
    },
  );
});

describe('compressPhoto', () => {
  test.each([
    [8000, 6000, { width: 2048 }],
    [3000, 4000, { height: 2048 }],
  ])('a %i by %i image is resized by its long edge', async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);

    await photos.compressPhoto(ASSET.uri, 2048);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('a small image is re-encoded as JPEG without being enlarged', async () => {
    const { context, image } = mockSourceImage(800, 600);

    await photos.compressPhoto(ASSET.uri, 2048);

    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('bitmaps are released when saving fails', async () => {
    const { context, image } = mockSourceImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photos.compressPhoto(ASSET.uri, 2048)).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});
