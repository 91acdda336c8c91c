import { File, Paths } from 'expo-file-system';

import { createNativeFiles } from './createNativeFiles';

// jest-expo replaces the native module with an in-memory file system.
const files = createNativeFiles();

async function storeText(text: string, path: string): Promise<string> {
  const cacheUri = await files.writeCacheFile('picked.jpg', text);
  await files.storeFile(cacheUri, path);
  return cacheUri;
}

test('storing moves a file from the cache into a new document directory', async () => {
  const cacheUri = await storeText('photo', 'moved/a.jpg');

  expect(await new File(Paths.document, 'moved/a.jpg').text()).toBe('photo');
  expect(new File(cacheUri).exists).toBe(false);
});

test('storing replaces an existing file', async () => {
  await storeText('old', 'replaced/a.jpg');
  await storeText('new', 'replaced/a.jpg');

  const bytes = await files.readBytes(files.getUri('replaced/a.jpg'));

  expect(Buffer.from(bytes).toString()).toBe('new');
});

test('a listing has the relative path and size of direct children only', async () => {
  await storeText('12345', 'listed/a.jpg');
  await storeText('1', 'listed/nested/b.jpg');

  expect(await files.listFiles('listed')).toMatchObject([{ path: 'listed/a.jpg', sizeBytes: 5 }]);
});

test('an absent directory lists no files', async () => {
  expect(await files.listFiles('absent')).toEqual([]);
});

test('deleting is idempotent', async () => {
  await storeText('photo', 'deleted/a.jpg');

  await files.deleteFile('deleted/a.jpg');
  await files.deleteFile('deleted/a.jpg');

  expect(await files.hasFile('deleted/a.jpg')).toBe(false);
});

test('a cache file name cannot leave the cache directory', async () => {
  const uri = await files.writeCacheFile('../2024/25.csv', 'count');

  expect(uri).toBe(new File(Paths.cache, '.._2024_25.csv').uri);
});
