import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import type { ApiClient } from '../support/apiClient.js';

type Row = Record<string, string>;

export async function downloadExport(client: ApiClient, query: string): Promise<Buffer> {
  const response = await client
    .get(`/exports/observations?${query}`)
    .responseType('blob')
    .expect(200);
  return response.body as Buffer;
}

export async function downloadCsvRows(client: ApiClient, query: string): Promise<Row[]> {
  return parse<Row>(await downloadExport(client, `format=csv&${query}`), {
    bom: true,
    columns: true,
  });
}

export async function downloadArchive(client: ApiClient, query: string) {
  const files = unzipSync(await downloadExport(client, `format=dwca&${query}`));
  const readText = (fileName: string) => strFromU8(files[fileName] ?? new Uint8Array());
  return {
    descriptor: readText('meta.xml'),
    metadata: readText('eml.xml'),
    rows: parse<Row>(readText('occurrence.txt'), { delimiter: '\t', quote: false, columns: true }),
  };
}
