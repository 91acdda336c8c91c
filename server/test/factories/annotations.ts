import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import {
  ownAnnotationSchema,
  type annotationInputSchema,
} from '../../src/features/annotations/schemas.js';
import type { ApiClient } from '../support/apiClient.js';
import { buildRectangle } from './geojson.js';

type AnnotationBody = z.input<typeof annotationInputSchema>;

export const EXACT_OUTLINE = buildRectangle([76.9691, 10.3387, 76.9711, 10.3407]);

export function buildAnnotation(overrides: Partial<AnnotationBody> = {}): AnnotationBody {
  return {
    geometry: EXACT_OUTLINE,
    category: 'habitat',
    title: 'Temple pond',
    note: 'Behind the school',
    updatedAt: '2024-07-15T07:05:00+05:30',
    ...overrides,
  };
}

export async function putAnnotation(
  owner: ApiClient,
  { id = randomUUID(), ...overrides }: Partial<AnnotationBody> & { id?: string } = {},
) {
  const body = buildAnnotation(overrides);
  const response = await owner.put(`/annotations/${id}`).send(body).expect(200);
  return ownAnnotationSchema.parse(response.body);
}
