import type { Sharing } from '../../http/schemas.js';

export interface ImportTerms {
  projectId: string | null;
  sharing: Sharing;
}

const PUBLIC_DOMAIN =
  /^(cc ?0|cc zero)( 1 0)?( universal)?$|publicdomain (zero|mark)|^public domain$/;
const ATTRIBUTION =
  /^(?:cc ?|.*creativecommons org licenses )by((?: (?:nc|nd|sa))*)(?: (\d) (\d))?(?: international| legalcode| deed)?(?: [a-z]{2})?$/;

/**
 * Returns the SPDX id of a Creative Commons licence that is written as a code, name or address.
 * Other text is returned unchanged. A licence without a version is 4.0, as on iNaturalist.
 */
export function normalizeLicence(text: string): string {
  const words = text
    .toLowerCase()
    .replaceAll(/[^a-z0-9]+/g, ' ')
    .replace('creative commons attribution', 'cc by')
    .trim();
  if (PUBLIC_DOMAIN.test(words)) return 'CC0-1.0';
  const match = ATTRIBUTION.exec(words);
  // A trailing language code must not hide a restriction that is written after the version.
  if (!match || /\d (nc|nd|sa)$/.test(words)) return text;
  const [, terms = '', major = '4', minor = '0'] = match;
  return `CC-BY${terms.toUpperCase().replaceAll(' ', '-')}-${major}.${minor}`;
}

/** `licence` is a result of `normalizeLicence`. */
export function isOpenLicence(licence: string): boolean {
  return /^(CC0|CC-BY)-\d\.\d$/.test(licence);
}

/** A record whose source licence is not open is project-only, or private without a project. */
export function limitSharing(terms: ImportTerms, licence: string | null | undefined): ImportTerms {
  if (terms.sharing !== 'open' || !licence || isOpenLicence(licence)) return terms;
  return { ...terms, sharing: terms.projectId ? 'project' : 'private' };
}
