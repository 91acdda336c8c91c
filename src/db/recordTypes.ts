import type { Schemas } from '~/api/schemas';

/** Holds the files of records' and drafts' photos, and nothing else: the clean-up empties it. */
export const PHOTO_DIRECTORY = 'photos';

export interface RecordPhoto {
  /** The phone's own file, relative to the document directory, or null if it has none. */
  path: string | null;
  /** The server's media key, or null until the upload is acknowledged. */
  key: string | null;
}

/** The sync layer adds these members to a request body. */
type SyncMember = 'updatedAt' | 'editId' | 'photoKeys' | 'deleted';

/** `identificationCount` comes from the copy that is edited, so a new record has none. */
export type ObservationFields = Required<
  Omit<Schemas['ObservationInput'], SyncMember | 'identificationCount'>
> &
  Pick<Schemas['ObservationInput'], 'identificationCount'>;
export type AnnotationFields = Required<Omit<Schemas['AnnotationInput'], SyncMember>>;

export type ModerationStatus = Schemas['RecordStatus'];

/** 'queued' and 'failed' come from the outbox; the server's moderation status shows otherwise. */
export type RecordStatus = ModerationStatus | 'queued' | 'failed';

interface RecordState<ServerCopy> {
  id: string;
  photos: RecordPhoto[];
  updatedAt: string;
  status: RecordStatus;
  /** Why the last attempt to send the edit failed. `getErrorMessage` accepts it. */
  syncError: { code: string } | null;
  /** The newest version that the server has sent, or null before the first acknowledgement. */
  serverCopy: ServerCopy | null;
}

/** The members of an own record that its form does not hold. */
export const RECORD_STATE_MEMBERS = [
  'kind',
  'id',
  'photos',
  'updatedAt',
  'status',
  'syncError',
  'serverCopy',
] as const;

export type OwnObservation = ObservationFields &
  RecordState<Schemas['OwnObservation']> & { kind: 'observation' };

export type OwnAnnotation = AnnotationFields &
  RecordState<Schemas['OwnAnnotation']> & { kind: 'annotation' };

export type OwnRecord = OwnObservation | OwnAnnotation;

export type RecordKind = OwnRecord['kind'];

/** What a form saves. */
export type RecordEdit = { id: string; photos: readonly RecordPhoto[] } & (
  | { kind: 'observation'; fields: ObservationFields }
  | { kind: 'annotation'; fields: AnnotationFields }
);

/** A version that the server holds, from an acknowledgement or the change feed. */
export type ServerRecord =
  | { kind: 'observation'; fields: Schemas['OwnObservation'] }
  | { kind: 'annotation'; fields: Schemas['OwnAnnotation'] };
