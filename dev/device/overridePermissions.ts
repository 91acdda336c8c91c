import type { PermissionControl, PermissionStatus } from '~/adapters/permissions/types';
import type { Adapters } from '~/adapters/types';

import type { Permissions } from './devicePage';

/** A prompt is accepted when the status is `undetermined`, and refused again otherwise. */
function overridePermission<Adapter extends PermissionControl>(
  adapter: Adapter,
  initialStatus: PermissionStatus | undefined,
): Adapter {
  if (!initialStatus) return adapter;
  let status = initialStatus;
  return {
    ...adapter,
    getPermission: async () => status,
    async requestPermission() {
      status = status === 'undetermined' ? 'granted' : status;
      return status;
    },
  };
}

export function overridePermissions(adapters: Adapters, permissions: Permissions = {}): Adapters {
  return {
    ...adapters,
    camera: overridePermission(adapters.camera, permissions.camera),
    location: overridePermission(adapters.location, permissions.location),
    notifications: overridePermission(adapters.notifications, permissions.notifications),
  };
}
