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

test('a refused upload resolves with the status, headers and body of the refusal', async () => {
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
