/**
 * `denied`: a request shows the system prompt again. `blocked`: it does not, and only the system
 * settings can grant the permission.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionControl {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt unless the status is `granted` or `blocked`. */
  requestPermission(): Promise<PermissionStatus>;
}
