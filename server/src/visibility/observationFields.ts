// Which fields of a visible observation a viewer may see. Each view lists its fields by name, so a
// new column stays private until it is added here.
import type { Observation, OwnObservation } from '../features/observations/schemas.js';
import { toDegrees } from '../lib/coordinates.js';
import { getIndiaDayStart, getSeason } from '../lib/dates.js';
import type { ObservationRow } from './observationRows.js';
import type { Viewer } from './viewer.js';

type OwnerOnlyField = 'changeVersion' | 'review' | 'identificationCount';

export const OPEN_LICENCE = 'CC-BY-4.0';

export function toObservation(row: ObservationRow, viewer: Viewer): Observation {
  if (viewer && row.userId === viewer.id) return getCompleteView(row);

  const hasConsent = row.sharing === 'open' && row.allowsLocalKnowledge;
  const localKnowledge = hasConsent ? row.localKnowledge : null;
  const isMember = row.projectId !== null && viewer?.projectIds.includes(row.projectId) === true;
  const view = row.isObscured ? getObscuredView(row, isMember) : getCompleteView(row);
  return {
    ...view,
    isOwner: false,
    localKnowledge,
    communityName: localKnowledge === null ? null : view.communityName,
  };
}

export function toOwnObservation(row: ObservationRow): OwnObservation {
  const { changeVersion, review, identificationCount } = row;
  return { changeVersion, review, identificationCount, ...getCompleteView(row) };
}

// Spread this last: V8 builds new hidden classes for every object that adds properties after a leading
// spread, and in a large export they fill the heap.
function getPublicFields(row: ObservationRow) {
  return {
    id: row.id,
    isObscured: row.isObscured,
    isSample: row.isSample,
    speciesId: row.speciesId,
    species: row.species,
    freeTextName: row.freeTextName,
    count: row.count,
    observedOn: row.observedOn,
    season: getSeason(row.observedOn),
    lifeStage: row.lifeStage,
    photoKeys: row.photoKeys,
    photoCredits: row.photoCredits,
    sharing: row.sharing,
    status: row.status,
    licence: row.sourceLicence ?? (row.sharing === 'open' ? OPEN_LICENCE : null),
  };
}

function getCompleteView(row: ObservationRow): Omit<OwnObservation, OwnerOnlyField> {
  return {
    isOwner: true,
    observedAt: row.isDateOnly ? getIndiaDayStart(row.observedOn) : row.observedAt.toISOString(),
    isDateOnly: row.isDateOnly,
    lat: row.lat,
    lng: row.lng,
    sourceDataset: row.sourceDataset,
    localKnowledge: row.localKnowledge,
    communityName: row.communityName,
    projectId: row.projectId,
    projectName: row.projectName,
    userId: row.userId,
    observerName: row.observerName,
    accuracyM: row.accuracyM,
    notes: row.notes,
    blurLocation: row.blurLocation,
    source: row.source,
    updatedAt: row.updatedAt.toISOString(),
    ...getPublicFields(row),
  };
}

function getObscuredView(row: ObservationRow, isMember: boolean) {
  const datasetName = row.sourceDataset?.name;
  return {
    observedAt: getIndiaDayStart(row.observedOn),
    isDateOnly: true,
    lat: toDegrees(row.publicLatE6),
    lng: toDegrees(row.publicLngE6),
    sourceDataset: datasetName ? { name: datasetName, url: null, credit: null } : null,
    // The name of a project or community can identify one village inside the cell.
    communityName: isMember ? row.communityName : null,
    projectId: isMember ? row.projectId : null,
    projectName: isMember ? row.projectName : null,
    userId: null,
    observerName: null,
    accuracyM: null,
    notes: null,
    blurLocation: null,
    source: null,
    updatedAt: null,
    ...getPublicFields(row),
  };
}
