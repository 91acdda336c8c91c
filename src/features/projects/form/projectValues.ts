import type { TFunction } from 'i18next';
import { z } from 'zod';

import { enumValues, fieldLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { createTextSchema } from '~/components/forms/textSchema';

const LIMITS = fieldLimits.ProjectInput;

export function createProjectSchema(t: TFunction) {
  return z
    .object({
      name: createTextSchema(t, LIMITS.name).min(1, t('projects.form.nameRequired')),
      description: createTextSchema(t, LIMITS.description),
      areaGeo: z.custom<Schemas['Project']['areaGeo']>(),
      defaultSharing: z.enum(enumValues.Sharing),
      consentNote: createTextSchema(t, LIMITS.consentNote),
      allowsLocalKnowledge: z.boolean(),
      communityName: createTextSchema(t, LIMITS.communityName),
      consentedOn: z.string(),
    })
    .refine((values) => !values.allowsLocalKnowledge || values.communityName !== '', {
      path: ['communityName'],
      error: t('projects.form.communityRequired'),
    });
}

export type ProjectValues = z.infer<ReturnType<typeof createProjectSchema>>;

export function getInitialValues(
  project: Schemas['Project'] | undefined,
  today: string,
): ProjectValues {
  return {
    name: project?.name ?? '',
    description: project?.description ?? '',
    areaGeo: project?.areaGeo ?? null,
    defaultSharing: project?.defaultSharing ?? 'project',
    consentNote: project?.consentNote ?? '',
    allowsLocalKnowledge: project?.allowsLocalKnowledge ?? false,
    communityName: project?.communityName ?? '',
    consentedOn: project?.consentedOn ?? today,
  };
}

/** Withdrawn consent loses its date, so that giving it again records a new one. */
export function toProjectInput(values: ProjectValues): Schemas['ProjectInput'] {
  return {
    ...values,
    communityName: values.communityName || null,
    consentedOn: values.allowsLocalKnowledge ? values.consentedOn : null,
  };
}
