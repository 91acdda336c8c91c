import { getDocumentAsync } from 'expo-document-picker';

import { createNativeDocumentPicker } from './createNativeDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { pickDocument } = createNativeDocumentPicker();

test('a file of any type is returned with its name and size', async () => {
  const uri = 'file:///cache/1.csv';
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'survey.csv', size: 120, lastModified: 0 }],
  });

  expect(await pickDocument()).toEqual({ uri, fileName: 'survey.csv', sizeBytes: 120 });
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('cancelling returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});
