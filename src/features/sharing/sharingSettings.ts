import { z } from 'zod';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';

export const sharingSettingsSchema = z.object({
  projectId: z.string().nullable(),
  sharing: z.enum(enumValues.Sharing),
  blurLocation: z.boolean(),
});

export type SharingSettings = z.infer<typeof sharingSettingsSchema>;

export type Project = Schemas['ProjectSummary'];

export const SHARING_ICONS = {
  open: 'earth-outline',
  project: 'people-outline',
  private: 'lock-closed-outline',
} as const;

/** A project sets its default sharing. Removing the project never widens who sees the record. */
export function applyProject(
  settings: SharingSettings,
  project: Pick<Project, 'id' | 'defaultSharing'> | null,
): SharingSettings {
  if (project) return { ...settings, projectId: project.id, sharing: project.defaultSharing };
  const sharing = settings.sharing === 'project' ? 'private' : settings.sharing;
  return { ...settings, projectId: null, sharing };
}
