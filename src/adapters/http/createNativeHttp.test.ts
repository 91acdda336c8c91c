import { File, UploadType } from 'expo-file-system';

import { createNativeHttp } from './createNativeHttp';

const upload = jest.spyOn(File.prototype, 'upload');
const http = createNativeHttp('https://api.vanika.test');
const uploadRequest = {
  url: 'https://api.vanika.test/media',
  fileUri: 'file:///documents/photos/a.jpg',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

test('a photo is sent as the multipart field "file" with the headers and abort signal', async () => {
  upload.mockResolvedValue({ status: 201, body: '{}', headers: {} });

  await http.uploadPhoto(uploadRequest);

  expect(upload).toHaveBeenLastCalledWith(
    uploadRequest.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: uploadRequest.headers,
      signal: uploadRequest.signal,
    }),
  );
});

test('an upload resolves with the status, headers and body of an error response', async () => {
  upload.mockResolvedValue({
    status: 429,
    body: '{"code":"rate_limited"}',
    headers: { 'Retry-After': '30' },
  });

  const response = await http.uploadPhoto(uploadRequest);

  expect(response.status).toBe(429);
  expect(response.headers.get('retry-after')).toBe('30');
  expect(await response.json()).toEqual({ code: 'rate_limited' });
});

describe('a download', () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const request = { ...uploadRequest, fileName: 'records.csv', onProgress: jest.fn() };

  test('reports its progress and resolves with the URI of the cache file', async () => {
    download.mockImplementation(async (_url, destination, options) => {
      options?.onProgress?.({ bytesWritten: 512, totalBytes: -1 });
      return new File(destination.uri);
    });

    const response = await http.downloadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(512);
    expect(await response.text()).toMatch(/\/records\.csv$/);
  });

  test.each(['response has status 429', 'response has status: 429'])(
    'resolves with the status in the error message "%s"',
    async (message) => {
      download.mockRejectedValue(new Error(`Unable to download a file: ${message}`));

      expect((await http.downloadFile(request)).status).toBe(429);
    },
  );

  test('rejects when the connection breaks', async () => {
    download.mockRejectedValue(new Error('unexpected end of stream'));

    await expect(http.downloadFile(request)).rejects.toThrow('unexpected end of stream');
  });
});
