import type { PermissionControl } from '../permissions/types';

export interface LocationFix {
  lat: number;
  lng: number;
  /** Null when the platform reports none. Kilometres when the user allows only an approximation. */
  accuracyM: number | null;
  /** The first fix can be a cached one, so callers check its age. */
  measuredAt: Date;
}

export interface Location extends PermissionControl {
  /** False when location is switched off for the whole device. */
  isServiceEnabled(): Promise<boolean>;
  /**
   * Reports high-accuracy fixes until the returned function is called. It has no timeout and may
   * never report a fix.
   */
  watchPosition(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): () => void;
}
