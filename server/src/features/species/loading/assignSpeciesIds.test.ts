import { expect, test } from 'vitest';
import { assignSpeciesIds } from './assignSpeciesIds.js';

test('a new species gets its lower-case, hyphenated binomial', () => {
  const ids = assignSpeciesIds(['Nyctanthes arbor-tristis'], new Map());
  expect(ids.get('Nyctanthes arbor-tristis')).toBe('nyctanthes-arbor-tristis');
});

test('a species whose stored name has become a synonym keeps its id', () => {
  const storedIds = new Map([['Accipiter badius', 'accipiter-badius']]);
  const synonyms = [{ synonym: 'Accipiter badius', scientificName: 'Tachyspiza badia' }];

  const ids = assignSpeciesIds(['Tachyspiza badia'], storedIds, synonyms);

  expect(ids.get('Tachyspiza badia')).toBe('accipiter-badius');
});

test('a former name that returns as a species of its own gets another id', () => {
  const storedIds = new Map([['Ardea coromanda', 'ardea-ibis']]);

  const ids = assignSpeciesIds(['Ardea ibis', 'Ardea coromanda'], storedIds);

  expect(Object.fromEntries(ids)).toEqual({
    'Ardea coromanda': 'ardea-ibis',
    'Ardea ibis': 'ardea-ibis-2',
  });
});
