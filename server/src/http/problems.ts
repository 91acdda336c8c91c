import { z } from 'zod';

/** Every error of the API. A code never changes its meaning, because the app translates it. */
export const problemCatalogue = {
  invalid_request: { status: 400, title: 'The request is invalid' },
  invalid_code: { status: 400, title: 'The sign-in code is wrong' },
  expired_code: { status: 400, title: 'The sign-in code has expired' },
  too_many_attempts: { status: 400, title: 'The sign-in code is void after too many attempts' },
  date_in_future: { status: 400, title: 'The date is in the future' },
  unauthenticated: { status: 401, title: 'A valid session is required' },
  forbidden: { status: 403, title: 'The account may not do this' },
  not_found: { status: 404, title: 'The resource does not exist or is not visible' },
  edit_conflict: { status: 409, title: 'The record has a newer edit' },
  project_needs_lead: { status: 409, title: 'The project must be handed over or deleted first' },
  duplicate_species: { status: 409, title: 'The scientific name is in the catalogue' },
  review_conflict: { status: 409, title: 'The review is in another state' },
  record_deleted: { status: 410, title: 'The record has been deleted' },
  body_too_large: { status: 413, title: 'The request body is too large' },
  photo_too_large: { status: 413, title: 'The photo is too large' },
  invalid_photo: { status: 415, title: 'The file is not a supported image' },
  unknown_species: { status: 422, title: 'The species does not exist' },
  unknown_photo_key: { status: 422, title: 'The photo key is unknown' },
  not_a_member: { status: 422, title: 'The account is not a member of the project' },
  invalid_geometry: { status: 422, title: 'The geometry is invalid' },
  self_intersecting_geometry: { status: 422, title: 'The geometry crosses itself' },
  too_many_vertices: { status: 422, title: 'The geometry has too many vertices' },
  area_without_outline: { status: 422, title: 'The area has no outline' },
  report_not_open_data: { status: 422, title: 'Only a report of open data can be published' },
  too_many_alert_rules: { status: 422, title: 'The account has too many alert rules' },
  unreadable_zone_file: { status: 422, title: 'The file is not GeoJSON, KML or KMZ' },
  missing_outline: { status: 422, title: 'The file holds no closed outline' },
  wrong_coordinate_system: { status: 422, title: 'The positions are not WGS 84' },
  rate_limited: { status: 429, title: 'Too many requests' },
  internal_error: { status: 500, title: 'The server failed' },
  obis_unavailable: { status: 502, title: 'OBIS refused the request' },
  database_unavailable: { status: 503, title: 'The database is unavailable' },
  mail_unavailable: { status: 503, title: 'The email could not be sent' },
  obis_timeout: { status: 504, title: 'OBIS did not answer in time' },
  storage_full: { status: 507, title: 'The media storage is full' },
} as const satisfies Record<string, { status: number; title: string }>;

export type ProblemCode = keyof typeof problemCatalogue;

const fieldErrorSchema = z.object({
  field: z.string().meta({ description: 'A dot-separated path, such as `photoKeys.0`.' }),
  message: z.string(),
});

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(problemCatalogue) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });

export type Problem = z.infer<typeof problemSchema>;
type ProblemExtensions = Pick<Problem, 'errors' | 'retryAfterSeconds'>;

/** Thrown anywhere below a route handler, it becomes the response. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.problem = {
      type: `urn:vanika:problem:${code}`,
      ...problemCatalogue[code],
      code,
      detail,
      ...extensions,
    };
  }
}
