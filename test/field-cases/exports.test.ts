import { parseImportFile } from '~/features/imports/parser/parseImportFile';

import type { ObservationToSave } from '../factories/buildOwnObservation';
import { putServerObservation } from '../support/putServerObservation';
import { getResponseBody, setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function exportRecord(overrides: Partial<ObservationToSave>): Promise<Uint8Array> {
  const account = await server.createAccount();
  await putServerObservation(account, overrides);
  const query = { scope: 'own', format: 'csv' } as const;
  const call = account.api.GET('/exports/observations', {
    params: { query },
    parseAs: 'arrayBuffer',
  });
  return new Uint8Array(await getResponseBody(call));
}

async function reimportRecord(overrides: Partial<ObservationToSave>) {
  const { rows, errors } = parseImportFile(await exportRecord(overrides), new Date());
  expect(errors).toEqual([]);
  return rows[0];
}

test('Indic text is unchanged in a CSV export, which starts with a byte order mark', async () => {
  const bytes = await exportRecord({ speciesId: null, freeTextName: 'നീർക്കോലി', notes: 'जिला' });

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Buffer.from(bytes).toString()).toMatch(/,നീർക്കോലി,.*,जिला,/);
});

describe('an exported CSV imports again', () => {
  test('with every value unchanged', async () => {
    const values = {
      lat: 10.339712,
      lng: 76.970134,
      count: 12,
      accuracyM: 8,
      lifeStage: 'nesting',
    } as const;

    const row = await reimportRecord({ ...values, observedAt: '2025-07-14T19:00:07.000Z' });

    expect(row).toMatchObject({ ...values, name: 'Acridotheres tristis', date: '2025-07-15' });
    expect(row).toMatchObject({
      licence: 'http://creativecommons.org/licenses/by/4.0/legalcode',
      isObscuredBySource: undefined,
    });
    expect(Date.parse(row?.observedAt ?? '')).toBe(Date.parse('2025-07-14T19:00:07.000Z'));
  });

  test('without inventing a time', async () => {
    expect(await reimportRecord({ isDateOnly: true })).toMatchObject({
      date: '2025-07-15',
      observedAt: undefined,
    });
  });

  test('with a hidden position still hidden', async () => {
    expect(await reimportRecord({ blurLocation: true })).toMatchObject({
      isObscuredBySource: true,
    });
  });

  test.each(['=HYPERLINK("x")', "'=1", '-2 chicks', "'tis", 'a, "b";\tc\nd', 'जिला'])(
    'with the note %j unchanged',
    async (notes) => {
      expect(await reimportRecord({ notes })).toMatchObject({ notes });
    },
  );
});
