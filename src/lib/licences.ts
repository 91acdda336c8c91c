/** Spells an SPDX identifier as Creative Commons does: `CC-BY-NC-4.0` is "CC BY-NC 4.0". */
export function formatLicence(licence: string): string {
  return licence.replace(/^CC-/, 'CC ').replace(/^(CC.*)-(\d\.\d)$/, '$1 $2');
}

/** Joins a photo's author and licence, either of which can be missing. */
export function formatCredit({
  credit,
  licence,
}: {
  credit: string | null;
  licence: string | null;
}): string {
  return [credit, licence && formatLicence(licence)].filter(Boolean).join(' · ');
}
