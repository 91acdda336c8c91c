import type { Schemas } from '~/api/schemas';
import type { OwnObservation } from '~/db/recordTypes';
import { formatCredit } from '~/lib/licences';

import type { CreditedPhoto } from '../photos/PhotoPager';

const OPEN_RECORD_LICENCE = 'CC-BY-4.0';

/** What the detail screen shows, whether it comes from SQLite or from the server. */
export type ObservationView = Omit<
  Schemas['Observation'],
  | 'photoKeys'
  | 'photoCredits'
  | 'observedOn'
  | 'season'
  | 'status'
  | 'isObscured'
  | 'userId'
  | 'source'
  | 'updatedAt'
> & {
  photos: CreditedPhoto[];
  /** `lat` and `lng` are the centre of a 0.1° cell. */
  isPositionRounded: boolean;
  isFormerContributor: boolean;
  isFlagged: boolean;
};

function getPhotoCredit(key: string | null, credits: Schemas['PhotoCredit'][] = []): string | null {
  const entry = credits.find((credit) => credit.key === key);
  return entry ? formatCredit(entry) : null;
}

export function toServerView(observation: Schemas['Observation']): ObservationView {
  const { photoKeys, photoCredits, isObscured, isOwner, userId, sourceDataset } = observation;
  return {
    ...observation,
    photos: photoKeys.map((key) => ({
      key,
      path: null,
      credit: getPhotoCredit(key, photoCredits),
    })),
    isPositionRounded: isObscured && !isOwner,
    isFormerContributor: userId === null && !isObscured && sourceDataset === null,
    isFlagged: observation.status === 'flagged',
  };
}

/** An imported record keeps its source's licence. Any other is licensed while it is open. */
function getOwnLicence({ sharing, serverCopy }: OwnObservation): string | null {
  if (serverCopy?.sourceDataset && serverCopy.licence) return serverCopy.licence;
  return sharing === 'open' ? OPEN_RECORD_LICENCE : null;
}

/** The phone's fields are newer than `serverCopy`, which adds only what the server derives. */
export function toOwnView(record: OwnObservation): ObservationView {
  const { speciesId, projectId, serverCopy } = record;
  const isSameProject = serverCopy?.projectId === projectId;
  return {
    ...record,
    isOwner: true,
    isPositionRounded: false,
    isFormerContributor: false,
    isFlagged: record.status === 'flagged',
    isSample: serverCopy?.isSample ?? false,
    species: serverCopy?.speciesId === speciesId ? serverCopy.species : null,
    photos: record.photos.map((photo) => ({
      ...photo,
      credit: getPhotoCredit(photo.key, serverCopy?.photoCredits),
    })),
    licence: getOwnLicence(record),
    sourceDataset: serverCopy?.sourceDataset ?? null,
    projectName: isSameProject ? serverCopy.projectName : null,
    communityName: isSameProject ? serverCopy.communityName : null,
    observerName: null,
  };
}
