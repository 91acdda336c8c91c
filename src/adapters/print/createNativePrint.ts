import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getCacheFile } from '../files/getCacheFile';
import type { Print } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** About 15 mm. The option is iOS-only; Android takes its margin from the CSS `@page` rule. */
const IOS_MARGINS_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

export function createNativePrint(): Print {
  return {
    async createPdf(html, fileName) {
      const pdf = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
      const destination = getCacheFile(fileName);
      await new File(pdf.uri).move(destination, { overwrite: true });
      return destination.uri;
    },
  };
}
