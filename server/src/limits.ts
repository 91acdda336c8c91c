const MEGABYTE = 1024 * 1024;

/** Limits that no field's schema expresses. openapi.json publishes them as `x-limits`. */
export const limits = {
  jsonBodyBytes: MEGABYTE,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  photoLongEdgePx: 2048,
  thumbnailLongEdgePx: 400,
  drawnGeometryVertices: 2000,
  zoneFileBytes: 10 * MEGABYTE,
  zoneVertices: 100_000,
  pageSize: 200,
  clockSkewMs: 5 * 60_000,
  earliestObservationDay: '1900-01-01',
  signInCodeLength: 6,
  signInCodeLifetimeMinutes: 10,
  signInCodeAttempts: 5,
  invitationsPerLeadPerHour: 100,
  invitationsPerRecipientPerHour: 5,
  exportsPerHour: 120,
  alertRulesPerUser: 100,
  pushesPerDay: 10,
  devicesPerUser: 5,
  flagsPerHour: 60,
  suggestionsPerHour: 300,
} as const;
