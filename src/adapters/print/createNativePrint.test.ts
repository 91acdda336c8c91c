import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createNativePrint } from './createNativePrint';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  const printedFile = new File(Paths.cache, 'random.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('the page size is A4', async () => {
  await createNativePrint().createPdf('<p>Report</p>', 'report.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
  );
});

test('the PDF gets the requested file name', async () => {
  const pdf = new File(await createNativePrint().createPdf('<p>Report</p>', 'report.pdf'));

  expect(pdf.name).toBe('report.pdf');
  expect(await pdf.text()).toBe('%PDF');
});
