import { formatIndiaTimestamp } from '../../lib/dates.js';
import type { Observation } from '../observations/schemas.js';
import { DEFAULT_CREDIT } from './selection.js';

/** Half the diagonal of a 0.1 degree cell at the equator. */
const ROUNDED_UNCERTAINTY_M = 7900;

const KINGDOM_NAMES = { animal: 'Animalia', plant: 'Plantae', fungi: 'Fungi', other: null };

/** The Darwin Core terms of every format, in column order. Local knowledge is never among them. */
export const OCCURRENCE_TERMS = [
  'occurrenceID',
  'basisOfRecord',
  'scientificName',
  'vernacularName',
  'kingdom',
  'taxonRank',
  'eventDate',
  'decimalLatitude',
  'decimalLongitude',
  'geodeticDatum',
  'coordinateUncertaintyInMeters',
  'individualCount',
  'occurrenceStatus',
  'lifeStage',
  'occurrenceRemarks',
  'recordedBy',
  'license',
  'rightsHolder',
  'datasetName',
  'references',
  'dataGeneralizations',
  'informationWithheld',
] as const;

export type OccurrenceTerm = (typeof OCCURRENCE_TERMS)[number];
export type Occurrence = Record<OccurrenceTerm, string | number | null>;

export function toOccurrence(observation: Observation): Occurrence {
  const { species, sourceDataset, licence } = observation;
  const recordedBy = getObserverName(observation);
  return {
    occurrenceID: `urn:uuid:${observation.id}`,
    basisOfRecord: 'HumanObservation',
    scientificName: species?.scientificName ?? observation.freeTextName,
    vernacularName: species?.localNames.en ?? null,
    kingdom: species && KINGDOM_NAMES[species.kingdom],
    taxonRank: species && 'species',
    eventDate: observation.isDateOnly
      ? observation.observedOn
      : formatIndiaTimestamp(new Date(observation.observedAt)),
    decimalLatitude: observation.lat,
    decimalLongitude: observation.lng,
    geodeticDatum: 'WGS84',
    individualCount: observation.count,
    occurrenceStatus: 'present',
    lifeStage: observation.lifeStage,
    occurrenceRemarks: observation.notes || null,
    recordedBy,
    license: licence && getLicenceUrl(licence),
    rightsHolder: sourceDataset?.credit ?? sourceDataset?.name ?? recordedBy ?? DEFAULT_CREDIT,
    datasetName: sourceDataset?.name ?? null,
    references: sourceDataset?.url ?? null,
    ...describePrecision(observation),
  };
}

/** Converts the SPDX id of a Creative Commons licence, and returns any other text as it is. */
export function getLicenceUrl(licence: string): string {
  if (licence === 'CC0-1.0') return 'http://creativecommons.org/publicdomain/zero/1.0/legalcode';
  const [, terms, version] = /^CC-(BY[A-Z-]*)-(\d\.\d)$/.exec(licence) ?? [];
  return terms
    ? `http://creativecommons.org/licenses/${terms.toLowerCase()}/${version}/legalcode`
    : licence;
}

function isRounded({ isObscured, isOwner }: Observation): boolean {
  return isObscured && !isOwner;
}

function getObserverName(observation: Observation): string | null {
  // Whoever imports a file has not made its observations.
  if (isRounded(observation) || observation.source === 'import') return null;
  return observation.userId === null ? 'Former contributor' : observation.observerName;
}

function describePrecision(observation: Observation) {
  if (isRounded(observation)) {
    return {
      coordinateUncertaintyInMeters: ROUNDED_UNCERTAINTY_M,
      dataGeneralizations: 'Coordinates rounded to 0.1 degrees',
      informationWithheld: 'Exact position, time of day, observer and notes',
    };
  }
  const { accuracyM, blurLocation } = observation;
  return {
    // Darwin Core allows neither 0 nor the -1 of a pin that was placed by hand.
    coordinateUncertaintyInMeters: accuracyM !== null && accuracyM > 0 ? accuracyM : null,
    dataGeneralizations: null,
    // Importing the row again then keeps its position hidden.
    informationWithheld: blurLocation ? 'This exact position is withheld from other people' : null,
  };
}
