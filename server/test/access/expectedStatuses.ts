// The status of every operation for each role. The request refers to resources of `owner`, who
// leads a project with `member` and shares the observation and the annotation only with it.

/** In the order of the requests, so that the owner's deletion or hand-over comes last. */
export const ROLES = ['visitor', 'nonMember', 'curator', 'member', 'owner'] as const;

export type Role = (typeof ROLES)[number];
export type Statuses = Record<Role, number>;

function allowEveryone(status: number): Statuses {
  return { visitor: status, nonMember: status, curator: status, member: status, owner: status };
}

function allowAccounts(status: number): Statuses {
  return { ...allowEveryone(status), visitor: 401 };
}

function allowCurators(status: number): Statuses {
  return { ...allowAccounts(403), curator: status };
}

function allowMembers(status: number, visitor: 401 | 404): Statuses {
  return { visitor, nonMember: 404, curator: 404, member: status, owner: status };
}

/** A member sees the resource but may not change it. */
function allowOwnerInProject(status: number): Statuses {
  return { ...allowMembers(status, 401), member: 403 };
}

/** Nobody else learns that the resource exists. */
function allowOwner(status: number, visitor: 401 | 404 = 401): Statuses {
  return { ...allowEveryone(404), visitor, owner: status };
}

export const expectedStatuses: Record<string, Statuses> = {
  'GET /health': allowEveryone(204),

  'POST /auth/request-code': allowEveryone(204),
  // No session substitutes for the emailed code.
  'POST /auth/verify': allowEveryone(400),
  'POST /auth/sign-out': allowAccounts(204),
  'GET /me': allowAccounts(200),
  'PATCH /me': allowAccounts(200),
  'GET /me/deletion': allowAccounts(200),
  // The member leads a second project, which the request does not hand over.
  'POST /me/deletion': { ...allowAccounts(204), member: 409 },
  'POST /devices': allowAccounts(204),
  'POST /devices/unregister': allowEveryone(204),

  'GET /areas': allowEveryone(200),
  'GET /areas/search': allowEveryone(200),
  'GET /areas/at-point': allowEveryone(200),
  'GET /areas/{id}': allowEveryone(200),
  'GET /state-borders': allowEveryone(200),
  'GET /credits': allowEveryone(200),
  'GET /obis/occurrences': allowEveryone(200),
  'GET /species': allowEveryone(200),
  'GET /species/{id}': allowEveryone(200),
  'GET /species/{id}/range': allowEveryone(200),
  'GET /species/catalogue': allowEveryone(200),
  'GET /species/catalogue/pages/{index}': allowEveryone(200),
  'POST /species/matches': allowEveryone(200),

  'GET /changes': allowAccounts(200),
  'GET /map/observations': allowEveryone(200),
  'GET /observations': allowEveryone(200),
  'POST /observations/revalidate': allowEveryone(200),
  'GET /observations/{id}': allowMembers(200, 404),
  'PUT /observations/{id}': allowOwnerInProject(200),
  'DELETE /observations/{id}': allowOwnerInProject(204),
  'GET /annotations': allowEveryone(200),
  'GET /annotations/{id}': allowMembers(200, 404),
  'PUT /annotations/{id}': allowOwnerInProject(200),
  'DELETE /annotations/{id}': allowOwnerInProject(204),
  'POST /media': allowAccounts(200),
  'GET /media/{key}': allowMembers(200, 404),

  'GET /imports': allowAccounts(200),
  'POST /imports': allowAccounts(200),
  'GET /imports/{id}': allowOwner(200),
  'DELETE /imports/{id}': allowAccounts(204),
  'GET /exports/summary': allowMembers(200, 401),
  'GET /exports/observations': allowMembers(200, 401),

  'GET /projects': allowAccounts(200),
  'POST /projects': allowAccounts(200),
  'GET /projects/{id}': allowMembers(200, 401),
  'PUT /projects/{id}': allowOwnerInProject(200),
  'DELETE /projects/{id}': allowOwnerInProject(204),
  'GET /projects/{id}/species': allowMembers(200, 401),
  'GET /projects/{id}/species-register': allowMembers(200, 401),
  'PUT /projects/{id}/lead': allowOwnerInProject(204),
  // The request names the member, who may leave.
  'DELETE /projects/{id}/members/{userId}': allowMembers(204, 401),
  'POST /projects/{id}/invitations': allowOwnerInProject(204),
  'DELETE /projects/{id}/invitations/{invitationId}': allowOwnerInProject(204),
  'GET /invitations': allowAccounts(200),
  'POST /invitations/{id}/acceptance': allowOwner(204),
  'DELETE /invitations/{id}': allowAccounts(204),

  'POST /insights': allowMembers(200, 404),
  'POST /insights/details': allowMembers(200, 404),
  'GET /reports': allowEveryone(200),
  'POST /reports': allowAccounts(200),
  'GET /reports/{id}': allowOwner(200, 404),
  'PATCH /reports/{id}': allowOwner(200),
  'DELETE /reports/{id}': allowAccounts(204),
  'DELETE /reports/{id}/publication': allowCurators(204),

  'GET /alerts': allowAccounts(200),
  'PUT /alerts/{id}': allowOwner(200),
  'DELETE /alerts/{id}': allowAccounts(204),
  'GET /notifications': allowAccounts(200),
  'GET /notifications/unread-count': allowAccounts(200),
  'POST /notifications/read': allowAccounts(204),

  'POST /flags': allowMembers(204, 404),
  'GET /reviews': allowCurators(200),
  'POST /reviews/{id}/decisions': allowCurators(204),
  'GET /observations/unidentified': allowEveryone(200),
  'GET /observations/{id}/suggestions': allowMembers(200, 404),
  'POST /observations/{id}/suggestions': allowMembers(204, 401),
  'POST /suggestions/{id}/accept': allowOwnerInProject(204),

  'GET /articles': allowEveryone(200),
  'GET /articles/{id}': allowEveryone(200),
  'GET /editable-articles': allowCurators(200),
  'GET /editable-articles/{id}': allowCurators(200),
  'PUT /articles/{id}': allowCurators(200),
  'DELETE /articles/{id}': allowCurators(204),
  'POST /species': allowCurators(200),
  'PATCH /species/{id}': allowCurators(200),
  'GET /zones': allowCurators(200),
  'POST /zone-previews': allowCurators(200),
  'PUT /zones/{id}': allowCurators(200),
  'DELETE /zones/{id}': allowCurators(204),
};
