import { createHeadlessFakeAdapters } from '../../../../test/fakes/createHeadlessFakeAdapters';
import { storePhoto } from './storePhoto';

test.each([
  ['standard', 2048],
  ['small', 1024],
] as const)('the %s size has a long edge of %d px', async (photoSize, expectedWidth) => {
  const adapters = await createHeadlessFakeAdapters();
  const { uri } = await adapters.photos.createPhoto({ width: 8000, height: 6000 });

  await storePhoto(adapters, uri, photoSize);

  expect(adapters.photos.compressedPhotos).toMatchObject([{ width: expectedWidth }]);
});

test('a stored photo survives a purge of the cache', async () => {
  const adapters = await createHeadlessFakeAdapters();
  const { uri } = await adapters.photos.createPhoto();
  const { path } = await storePhoto(adapters, uri, 'standard');

  adapters.files.purgeCache();

  expect(adapters.files.getStoredPaths()).toEqual([path]);
});
