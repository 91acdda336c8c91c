import { expect, it } from 'vitest';
import { isOpenLicence, normalizeLicence } from './licences.js';

it.each([
  ['CC0_1_0', 'CC0-1.0', true],
  ['http://creativecommons.org/publicdomain/zero/1.0/legalcode', 'CC0-1.0', true],
  ['CC-BY', 'CC-BY-4.0', true],
  ['CC-BY-4.0', 'CC-BY-4.0', true],
  ['https://creativecommons.org/licenses/by/3.0/', 'CC-BY-3.0', true],
  ['Creative Commons Attribution 4.0 International', 'CC-BY-4.0', true],
  ['CC_BY_NC_4_0', 'CC-BY-NC-4.0', false],
  ['cc by-sa', 'CC-BY-SA-4.0', false],
  ['CC BY 4.0 NC', 'CC BY 4.0 NC', false],
  ['All rights reserved', 'All rights reserved', false],
])('reads %s as %s (open: %s)', (text, expectedLicence, isOpen) => {
  const licence = normalizeLicence(text);
  expect([licence, isOpenLicence(licence)]).toEqual([expectedLicence, isOpen]);
});
