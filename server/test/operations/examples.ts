// Valid values that a schema cannot supply. A new operation needs an entry here only when it refers
// to a new kind of resource or has a field with a pattern.
import { randomBytes } from 'node:crypto';
import { buildRectangle } from '../factories/geojson.js';
import type { Fixtures } from './fixtures.js';
import type { FieldPath, Operation } from './operations.js';

/** Returns values by field path. Their fields are sent even when they are optional. */
export function getOperationExamples(
  { name }: Operation,
  fixtures: Fixtures,
): Record<FieldPath, unknown> {
  const examplesByOperation: Record<string, Record<FieldPath, unknown>> = {
    'POST /me/deletion': {
      'body.projects.0.id': fixtures.projectId,
      'body.projects.0.successorId': fixtures.memberId,
    },
    'DELETE /projects/{id}/invitations/{invitationId}': {
      'params.invitationId': fixtures.sentInvitationId,
    },
    'POST /auth/verify': { 'body.code': '000000' },
    // Without a period, the benchmark would export every record.
    'GET /exports/observations': { 'query.from': '2024-07-01', 'query.to': '2024-07-20' },
    'GET /reports': { 'query.scope': 'own' },
    'GET /species/catalogue/pages/{index}': { 'params.index': 0 },
  };
  return examplesByOperation[name] ?? {};
}

export function findExample(operation: Operation, fixtures: Fixtures, fieldPath: FieldPath) {
  const [location, ...names] = fieldPath.split('.');
  const fieldName = names.findLast((name) => name !== '0') ?? '';
  const segments = operation.route.path.split('/');
  const collectionName = segments[segments.indexOf(`{${fieldName}}`) - 1] ?? '';
  return (
    getOperationExamples(operation, fixtures)[fieldPath] ??
    (location === 'params' ? getIdsByCollection(fixtures)[collectionName] : undefined) ??
    getExamplesByFieldName(fixtures)[fieldName]
  );
}

function getIdsByCollection(fixtures: Fixtures): Record<string, unknown> {
  return {
    alerts: fixtures.alertId,
    annotations: fixtures.annotationId,
    areas: fixtures.areaId,
    articles: fixtures.articleId,
    'editable-articles': fixtures.articleId,
    imports: fixtures.importId,
    invitations: fixtures.receivedInvitationId,
    media: fixtures.photoKey,
    observations: fixtures.observationId,
    projects: fixtures.projectId,
    reports: fixtures.reportId,
    reviews: fixtures.reviewId,
    species: fixtures.speciesId,
    suggestions: fixtures.suggestionId,
    zones: fixtures.areaId,
  };
}

function getExamplesByFieldName(fixtures: Fixtures): Record<string, unknown> {
  return {
    areaId: fixtures.areaId,
    ids: fixtures.observationId,
    photoKeys: fixtures.photoKey,
    projectId: fixtures.projectId,
    speciesId: fixtures.speciesId,
    targetId: fixtures.unidentifiedId,
    userId: fixtures.memberId,
    contentBase64: btoa(JSON.stringify(buildRectangle([76, 10, 77, 11]))),
    bbox: '75,9,78,13',
    zoom: 7,
    lat: 10.5,
    lng: 76.5,
    from: '2015-01-01',
    to: '2024-07-20',
    // The server caps it at its own time, so every request is the latest edit.
    updatedAt: '2999-01-01T00:00:00Z',
    scientificName: `Ficus ${Array.from(randomBytes(12), toLetter).join('')}`,
    token: 'ExponentPushToken[example]',
  };
}

function toLetter(byte: number): string {
  return (10 + (byte % 26)).toString(36);
}
