import { applyDefaultBlur, createBlankValues, type Classification } from './annotationValues';

function buildClassification(
  category: Classification['category'],
  sharing: 'open' | 'private',
  blurLocation = false,
): Classification {
  return { category, sharingSettings: { projectId: null, sharing, blurLocation } };
}

test('a new annotation is private', () => {
  expect(createBlankValues('id').sharingSettings.sharing).toBe('private');
});

describe('applyDefaultBlur', () => {
  test('blurs a sacred grove that becomes open', () => {
    const previous = buildClassification('sacred_grove', 'private');

    expect(
      applyDefaultBlur(previous, buildClassification('sacred_grove', 'open')).blurLocation,
    ).toBe(true);
  });

  test('blurs an open annotation that becomes a threat', () => {
    const previous = buildClassification('habitat', 'open');

    expect(applyDefaultBlur(previous, buildClassification('threat', 'open')).blurLocation).toBe(
      true,
    );
  });

  test('leaves an open water source exact', () => {
    const previous = buildClassification('water_source', 'private');

    expect(
      applyDefaultBlur(previous, buildClassification('water_source', 'open')).blurLocation,
    ).toBe(false);
  });

  test('lets the user switch blurring off', () => {
    const previous = buildClassification('sacred_grove', 'open', true);

    expect(
      applyDefaultBlur(previous, buildClassification('sacred_grove', 'open')).blurLocation,
    ).toBe(false);
  });
});
