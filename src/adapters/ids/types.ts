export interface Ids {
  /** Returns a random version 4 UUID. */
  createUuid(): string;
}
