import { buildSpeciesChange, toSpeciesValues } from './speciesValues';

const initialValues = toSpeciesValues({
  id: 'eryx-johnii',
  scientificName: 'Eryx johnii',
  kingdom: 'animal',
  group: 'reptiles',
  family: 'Boidae',
  status: 'NT',
  isSensitive: true,
  localNames: { en: 'Red sand boa', hi: 'दोमुंहा' },
});

test('a change holds only the edited fields', () => {
  const change = buildSpeciesChange({ ...initialValues, isSensitive: false }, initialValues);

  expect(change).toEqual({ isSensitive: false, localNames: {} });
});

test('cleared text is sent as null', () => {
  const localNames = { ...initialValues.localNames, hi: '' };

  const change = buildSpeciesChange({ ...initialValues, family: '', localNames }, initialValues);

  expect(change).toEqual({ family: null, localNames: { hi: null } });
});
