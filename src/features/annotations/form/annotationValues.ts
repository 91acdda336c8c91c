import type { TFunction } from 'i18next';
import omit from 'lodash/omit';
import { z } from 'zod';

import { enumValues, fieldLimits } from '~/api/generated/limits';
import { createTextSchema } from '~/components/forms/textSchema';
import type { OwnAnnotation } from '~/db/recordTypes';
import { sharingSettingsSchema } from '~/features/sharing/sharingSettings';

import { drawnGeometrySchema, unfinishedShapeSchema } from '../drawing/geometrySchemas';

/** What the form holds, valid or not. It is plain JSON, and a draft stores it unchanged. */
export const annotationValuesSchema = z.object({
  id: z.string(),
  geometry: drawnGeometrySchema.nullable(),
  /** The vertices placed so far, while the drawing map is open. */
  unfinishedShape: unfinishedShapeSchema.nullable(),
  title: z.string(),
  category: z.enum(enumValues.AnnotationCategory).nullable(),
  note: z.string(),
  sharingSettings: sharingSettingsSchema,
});

export type AnnotationValues = z.infer<typeof annotationValuesSchema>;

export type Classification = Pick<AnnotationValues, 'category' | 'sharingSettings'>;

export function createBlankValues(id: string): AnnotationValues {
  const sharingSettings = { projectId: null, sharing: 'private', blurLocation: false } as const;
  return {
    id,
    geometry: null,
    unfinishedShape: null,
    title: '',
    category: null,
    note: '',
    sharingSettings,
  };
}

export function toAnnotationValues(record: OwnAnnotation): AnnotationValues {
  const { id, geometry, title, category, note } = record;
  return {
    id,
    geometry,
    unfinishedShape: null,
    title,
    category,
    note,
    sharingSettings: sharingSettingsSchema.parse(record),
  };
}

function needsBlur({ category, sharingSettings }: Classification): boolean {
  return (
    sharingSettings.sharing === 'open' && (category === 'sacred_grove' || category === 'threat')
  );
}

/** Switches blurring on when a change makes a sacred grove or a threat open. The user can undo it. */
export function applyDefaultBlur(previous: Classification, next: Classification) {
  const shouldBlur = needsBlur(next) && !needsBlur(previous);
  return shouldBlur ? { ...next.sharingSettings, blurLocation: true } : next.sharingSettings;
}

/** Validates the form's values and converts them to what `saveAnnotation` takes. */
export function createAnnotationSchema(t: TFunction) {
  const limits = fieldLimits.AnnotationInput;
  return annotationValuesSchema
    .extend({
      geometry: annotationValuesSchema.shape.geometry.pipe(drawnGeometrySchema),
      title: createTextSchema(t, limits.title).min(1, t('annotations.titleRequired')),
      category: annotationValuesSchema.shape.category.pipe(
        z.enum(enumValues.AnnotationCategory, t('annotations.categoryRequired')),
      ),
      note: createTextSchema(t, limits.note),
    })
    .transform(({ sharingSettings, ...values }) => ({
      ...omit(values, 'unfinishedShape'),
      ...sharingSettings,
    }));
}

export type AnnotationOutput = z.output<ReturnType<typeof createAnnotationSchema>>;
