import { shareAsync } from 'expo-sharing';

import { createNativeSharing } from './createNativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is shared with its type in the Android and the iOS notation', async () => {
  const uri = 'file:///cache/report.pdf';

  await createNativeSharing().shareFile({
    uri,
    mimeType: 'application/pdf',
    dialogTitle: 'Report',
  });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Report',
  });
});
