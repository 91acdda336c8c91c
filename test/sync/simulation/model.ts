import type { HeadlessDevice } from '../../support/headlessDevice';
import type { PhotoIdentity } from './photoIdentity';

/** An edit, identified by its unique text. */
export interface Version {
  text: string;
  photos: PhotoIdentity[];
}

/** What the users have done to one record, independent of any sync code. */
export interface ModelRecord {
  /** Null while the record is a visitor's. */
  ownerId: string | null;
  createdOn: HeadlessDevice;
  isDeleted: boolean;
  /** The record must end as one of these: a device's own earlier edit can never win. */
  lastVersionByDevice: Map<HeadlessDevice, Version>;
}

export type Model = Map<string, ModelRecord>;

export function adoptVisitorRecords(model: Model, device: HeadlessDevice, ownerId: string): void {
  for (const record of model.values()) {
    if (record.ownerId === null && record.createdOn === device) record.ownerId = ownerId;
  }
}

export function listExpectedIds(model: Model, ownerId: string): string[] {
  return [...model]
    .filter(([, record]) => record.ownerId === ownerId && !record.isDeleted)
    .map(([id]) => id)
    .sort();
}
