// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/me/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns what deleting the account would remove and anonymise, per project */
    get: operations['previewAccountDeletion'];
    put?: never;
    /** Deletes the account and its data, and anonymises its open records */
    post: operations['deleteAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists alert rules, newest first */
    get: operations['listAlertRules'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates, edits, pauses or resumes an alert rule */
    put: operations['saveAlertRule'];
    post?: never;
    /** Deletes an alert rule, if it exists. Its notifications stay */
    delete: operations['deleteAlertRule'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the inbox, newest day first */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread-count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts unread notifications */
    get: operations['countUnreadNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks notifications as read */
    post: operations['markNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/annotations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists annotations */
    get: operations['listAnnotations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/annotations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one annotation */
    get: operations['getAnnotation'];
    /** Creates or edits an annotation, and returns the server's current version */
    put: operations['saveAnnotation'];
    post?: never;
    /** Deletes an annotation permanently */
    delete: operations['deleteAnnotation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/areas': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the whole outlines of one kind that touch a viewport, simplified for its zoom */
    get: operations['listAreas'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/state-borders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists every state and union territory, for the phone to cache */
    get: operations['listStateBorders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/areas/search': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Searches areas by name in any language, best match first */
    get: operations['searchAreas'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/areas/at-point': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the areas that contain a point, smallest first */
    get: operations['listAreasAtPoint'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/areas/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns an area with its full outline */
    get: operations['getArea'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/request-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Emails a sign-in code, which replaces any earlier one */
    post: operations['requestSignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges a code for a session, and creates the account on first use */
    post: operations['verifySignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends the current session */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/changes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the account's edits and deletions after a version, oldest first */
    get: operations['listChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/credits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the sources and licences of the loaded reference data */
    get: operations['listCredits'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/zones': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists and searches conservation zones by name */
    get: operations['listZones'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/zone-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns the outlines of a GeoJSON, KML or KMZ file without storing them */
    post: operations['previewZoneFile'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/zones/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or edits a zone. Reference loads leave it alone from then on */
    put: operations['saveZone'];
    post?: never;
    /** Deletes a zone. Reference loads do not restore it */
    delete: operations['deleteZone'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List species, or search them by scientific name, local name or synonym */
    get: operations['listSpecies'];
    put?: never;
    /** Adds a species to the catalogue */
    post: operations['addSpecies'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a species with its records by month, recent photos and local knowledge */
    get: operations['getSpecies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the given fields. Protecting a species obscures its records at once */
    patch: operations['editSpecies'];
    trace?: never;
  };
  '/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sends pushes to an Expo push token until the current session ends */
    post: operations['registerDevice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/unregister': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stops pushes to an Expo push token */
    post: operations['unregisterDevice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the records that an export would hold */
    get: operations['summarizeExport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/observations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Streams observations as CSV, GeoJSON or a Darwin Core Archive */
    get: operations['exportObservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Answers 204, to HEAD too, when the database answers */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/observations/unidentified': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists observations without a species, newest day first */
    get: operations['listUnidentifiedObservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/observations/{id}/suggestions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists an observation's species suggestions and their acceptances */
    get: operations['listSuggestions'];
    put?: never;
    /** Suggests a species for an observation */
    post: operations['suggestSpecies'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/suggestions/{id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Gives the observation the suggested species */
    post: operations['acceptSuggestion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists imports, newest first, including undone ones */
    get: operations['listImports'];
    put?: never;
    /** Stores the rows of a file as observations: all or none, and once for each id */
    post: operations['commitImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one import with its skipped rows */
    get: operations['getImport'];
    put?: never;
    post?: never;
    /** Deletes an import's observations permanently, including edited ones */
    delete: operations['undoImport'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/insights': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns richness, seasons, threatened species and the trend of an area and period */
    post: operations['getInsights'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/insights/details': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns effort, diversity, comparisons and the other figures that take longer */
    post: operations['getInsightDetails'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/species-register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the species that a project has recorded */
    get: operations['getSpeciesRegister'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists and searches published resources and news */
    get: operations['listArticles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/articles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a published article with its text */
    get: operations['getArticle'];
    /** Creates or replaces an article, and publishes or unpublishes it */
    put: operations['saveArticle'];
    post?: never;
    /** Deletes an article permanently */
    delete: operations['deleteArticle'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/editable-articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists and searches drafts and published articles, last edited first */
    get: operations['listEditableArticles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/editable-articles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a draft or a published article with its text */
    get: operations['getEditableArticle'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/map/observations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a viewport's observations as clusters and single points */
    get: operations['getObservationMap'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stores a photo without its metadata. The same bytes return the same key */
    post: operations['uploadPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{key}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a photo or its thumbnail */
    get: operations['getPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/flags': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Flags a record for review */
    post: operations['flagRecord'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists one part of the Review Queue */
    get: operations['listReviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reviews/{id}/decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approves or hides a flagged record, undoes a hide, or requests an edit */
    post: operations['decideReview'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/obis/occurrences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a sample of the marine occurrences that OBIS holds around a viewport */
    get: operations['listObisOccurrences'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/observations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists observations, newest day first */
    get: operations['listObservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/observations/revalidate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns the current state of those cached records that the caller may still see */
    post: operations['revalidateObservations'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/observations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one observation */
    get: operations['getObservation'];
    /** Creates or edits an observation, and returns the server's current version */
    put: operations['saveObservation'];
    post?: never;
    /** Deletes an observation and its photos permanently */
    delete: operations['deleteObservation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's projects by name, in one page */
    get: operations['listProjects'];
    put?: never;
    /** Creates a project */
    post: operations['createProject'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a project with its members and a summary of its records */
    get: operations['getProject'];
    /** Replaces a project's details and terms */
    put: operations['updateProject'];
    post?: never;
    /** Deletes a project; its project-only records become private */
    delete: operations['deleteProject'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/species': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a project's species, the most often recorded first */
    get: operations['listProjectSpecies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Invites an address by email, whether or not it has an account */
    post: operations['inviteProjectMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/invitations/{invitationId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Cancels a pending invitation */
    delete: operations['cancelInvitation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's pending invitations, in one page */
    get: operations['listInvitations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations/{id}/acceptance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Joins the invitation's project */
    post: operations['acceptInvitation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Declines an invitation */
    delete: operations['declineInvitation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/members/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Ends a membership; the member's project-only records become private */
    delete: operations['removeProjectMember'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/projects/{id}/lead': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Makes another member the lead, and cancels the pending invitations */
    put: operations['handOverProject'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species/{id}/range': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a species' published range, or else one derived from its records */
    get: operations['getSpeciesRange'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the published reports or the caller's own, newest first */
    get: operations['listReports'];
    put?: never;
    /** Computes the figures of an area and period, and saves them as a report */
    post: operations['createReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one report */
    get: operations['getReport'];
    put?: never;
    post?: never;
    /** Deletes a report. An id that the caller does not own changes nothing */
    delete: operations['deleteReport'];
    options?: never;
    head?: never;
    /** Changes a report's title or notes, or publishes or unpublishes it */
    patch: operations['changeReport'];
    trace?: never;
  };
  '/reports/{id}/publication': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Ends a report's publication permanently. An unpublished report stays unchanged */
    delete: operations['withdrawReport'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species/catalogue': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the version of the catalogue and of each of its pages */
    get: operations['getSpeciesCatalogue'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species/catalogue/pages/{index}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get one page of the catalogue, which is empty past the last one */
    get: operations['getSpeciesCataloguePage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/species/matches': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Match names as survey files write them to species */
    post: operations['matchSpeciesNames'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the signed-in account */
    get: operations['getCurrentUser'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the display name or language */
    patch: operations['updateCurrentUser'];
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    DeletionPreview: {
      projects: {
        /** Format: uuid */
        id: string;
        name: string;
        isLead: boolean;
        records: components['schemas']['DeletionRecordCounts'];
        /** @description Empty unless isLead. */
        successors: components['schemas']['ProjectMember'][];
      }[];
      recordsWithoutProject: components['schemas']['DeletionRecordCounts'];
      removedPhotoCount: number;
      localKnowledgeCount: number;
    };
    /** @description Observations and annotations together. */
    DeletionRecordCounts: {
      removedCount: number;
      anonymisedCount: number;
    };
    ProjectMember: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      /** @description Only for the lead who invited it. */
      email: string | null;
      isLead: boolean;
      /** Format: date-time */
      joinedAt: string;
    };
    /** @description RFC 9457 problem details. */
    Problem: {
      type: string;
      title: string;
      status: number;
      code: components['schemas']['ProblemCode'];
      detail: string;
      errors?: {
        /** @description A dot-separated path, such as `photoKeys.0`. */
        field: string;
        message: string;
      }[];
      retryAfterSeconds?: number;
    };
    /** @enum {string} */
    ProblemCode:
      | 'invalid_request'
      | 'invalid_code'
      | 'expired_code'
      | 'too_many_attempts'
      | 'date_in_future'
      | 'unauthenticated'
      | 'forbidden'
      | 'not_found'
      | 'edit_conflict'
      | 'project_needs_lead'
      | 'duplicate_species'
      | 'review_conflict'
      | 'record_deleted'
      | 'body_too_large'
      | 'photo_too_large'
      | 'invalid_photo'
      | 'unknown_species'
      | 'unknown_photo_key'
      | 'not_a_member'
      | 'invalid_geometry'
      | 'self_intersecting_geometry'
      | 'too_many_vertices'
      | 'area_without_outline'
      | 'report_not_open_data'
      | 'too_many_alert_rules'
      | 'unreadable_zone_file'
      | 'missing_outline'
      | 'wrong_coordinate_system'
      | 'rate_limited'
      | 'internal_error'
      | 'obis_unavailable'
      | 'database_unavailable'
      | 'mail_unavailable'
      | 'obis_timeout'
      | 'storage_full';
    /** @description Lists every project that the caller leads. A null successorId deletes it. */
    AccountDeletionInput: {
      /** @default [] */
      projects?: {
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        successorId: string | null;
      }[];
    };
    AlertRule: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['AlertRuleKind'];
      species: components['schemas']['ObservedSpecies'] | null;
      area: components['schemas']['AreaSummary'] | null;
      /** @description A deleted zone matches no record. */
      isAreaRemoved: boolean;
      areaGeo: components['schemas']['Polygon'] | null;
      topic: components['schemas']['ArticleTopic'] | null;
      active: boolean;
    };
    /** @enum {string} */
    AlertRuleKind: 'species' | 'area' | 'news';
    ObservedSpecies: {
      id: string;
      scientificName: string;
      kingdom: components['schemas']['Kingdom'];
      group: components['schemas']['TaxonGroup'];
      status: components['schemas']['RedListStatus'];
      isSensitive: boolean;
      /** @description Preferred name by language. */
      localNames: {
        [key: string]: string;
      };
    };
    /** @enum {string} */
    Kingdom: 'plant' | 'animal' | 'fungi' | 'other';
    /** @enum {string} */
    TaxonGroup:
      | 'algae'
      | 'amphibians'
      | 'arachnids'
      | 'birds'
      | 'butterflies'
      | 'cnidarians'
      | 'crustaceans'
      | 'echinoderms'
      | 'fishes'
      | 'fungi'
      | 'insects'
      | 'mammals'
      | 'molluscs'
      | 'moths'
      | 'odonates'
      | 'other'
      | 'plants'
      | 'reptiles';
    /**
     * @description NE also when no source states a category.
     * @enum {string}
     */
    RedListStatus: 'LC' | 'NT' | 'VU' | 'EN' | 'CR' | 'DD' | 'NE';
    AreaSummary: {
      id: string;
      kind: components['schemas']['AreaKind'];
      name: string;
      /** @description Names by language code. */
      localNames: {
        [key: string]: string;
      };
      /** @enum {string|null} */
      zoneType: 'protected_area' | 'community_reserve' | 'wetland' | 'other' | null;
      /** @description A zone's legal designation or a habitat's biome, in English. */
      designation: string | null;
      stateName: string | null;
      color: string | null;
      /** @description Of the outline; null for a point. */
      areaKm2: number | null;
      /** @description West, south, east and north */
      bbox: number[];
      isSample: boolean;
    };
    /** @enum {string} */
    AreaKind: 'state' | 'district' | 'zone' | 'habitat';
    Polygon: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'Polygon';
      coordinates: number[][][];
    };
    /** @enum {string} */
    ArticleTopic:
      | 'recording'
      | 'data_rights'
      | 'local_knowledge'
      | 'wildlife'
      | 'forests'
      | 'wetlands'
      | 'invasive_species'
      | 'policy';
    AlertRuleInput: {
      kind: components['schemas']['AlertRuleKind'];
      /** @default null */
      speciesId?: string | null;
      /** @default null */
      areaId?: string | null;
      /** @default null */
      areaGeo?: components['schemas']['Polygon'] | null;
      /** @default null */
      topic?: components['schemas']['ArticleTopic'] | null;
      /** @default true */
      active?: boolean;
    };
    Notification: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      ruleId: string | null;
      /**
       * Format: date
       * @description The day in India.
       */
      receivedOn: string;
      read: boolean;
      /** @description Null once the target is deleted or no longer public. */
      target:
        | {
            /** @enum {string} */
            kind: 'observation';
            /** Format: uuid */
            id: string;
            species: components['schemas']['ObservedSpecies'] | null;
            freeTextName: string | null;
            /** Format: date */
            observedOn: string;
            isObscured: boolean;
            photoKey: string | null;
            /** @description The rule's district or zone. */
            area: components['schemas']['AreaSummary'] | null;
          }
        | {
            /** @enum {string} */
            kind: 'import';
            recordCount: number;
            /** @description The rule's species. */
            species: components['schemas']['ObservedSpecies'] | null;
            area: components['schemas']['AreaSummary'] | null;
            /** @description West, south, east and north */
            bbox: number[];
          }
        | {
            /** @enum {string} */
            kind: 'news';
            /** Format: uuid */
            id: string;
            title: string;
            topic: components['schemas']['ArticleTopic'];
          }
        | null;
    };
    ReadMarkInput: {
      /** @description Omit it to mark every notification. */
      ids?: string[];
    };
    /** @description An annotation as one viewer may see it. A withheld field is null. */
    Annotation: {
      /** Format: uuid */
      id: string;
      isOwner: boolean;
      /** @description Whether viewers other than the owner get only the category and rounded centre. */
      isObscured: boolean;
      isSample: boolean;
      category: components['schemas']['AnnotationCategory'];
      geometry: components['schemas']['AnnotationGeometry'];
      sharing: components['schemas']['Sharing'];
      status: components['schemas']['RecordStatus'];
      title: string | null;
      note: string | null;
      /** Format: uuid */
      projectId: string | null;
      /** Format: uuid */
      userId: string | null;
      authorName: string | null;
      blurLocation: boolean | null;
      /** Format: date-time */
      updatedAt: string | null;
    };
    /** @enum {string} */
    AnnotationCategory: 'habitat' | 'water_source' | 'threat' | 'sacred_grove' | 'other';
    AnnotationGeometry:
      | components['schemas']['Point']
      | components['schemas']['LineString']
      | components['schemas']['Polygon'];
    Point: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'Point';
      /** @description Longitude and latitude in WGS 84 */
      coordinates: number[];
    };
    LineString: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'LineString';
      coordinates: number[][];
    };
    /** @enum {string} */
    Sharing: 'open' | 'project' | 'private';
    /** @enum {string} */
    RecordStatus: 'synced' | 'flagged' | 'hidden';
    /** @description The owner's complete copy. */
    OwnAnnotation: {
      /** Format: uuid */
      id: string;
      isOwner: boolean;
      /** @description Whether viewers other than the owner get only the category and rounded centre. */
      isObscured: boolean;
      isSample: boolean;
      category: components['schemas']['AnnotationCategory'];
      geometry: components['schemas']['AnnotationGeometry'];
      sharing: components['schemas']['Sharing'];
      status: components['schemas']['RecordStatus'];
      title: string;
      note: string;
      /** Format: uuid */
      projectId: string | null;
      /** Format: uuid */
      userId: string | null;
      authorName: string | null;
      blurLocation: boolean;
      /** Format: date-time */
      updatedAt: string;
      changeVersion: number;
      review: components['schemas']['ReviewOutcome'] | null;
    };
    /** @description What the owner learns. It names no flag or person. */
    ReviewOutcome: {
      state: components['schemas']['ReviewState'];
      message: string | null;
    };
    /** @enum {string} */
    ReviewState: 'pending' | 'edit_requested' | 'edited' | 'approved' | 'hidden';
    AnnotationInput: {
      /** Format: date-time */
      updatedAt: string;
      /**
       * Format: uuid
       * @description New for each edit and the same on its retries. Defaults to a hash of the body.
       */
      editId?: string;
      geometry: components['schemas']['AnnotationGeometry'];
      category: components['schemas']['AnnotationCategory'];
      title: string;
      /** @default  */
      note?: string;
      /**
       * Format: uuid
       * @default null
       */
      projectId?: string | null;
      sharing?: components['schemas']['Sharing'];
      /** @description Defaults to true for an open sacred grove or threat. */
      blurLocation?: boolean;
    };
    Area: {
      id: string;
      kind: components['schemas']['AreaKind'];
      name: string;
      /** @description Names by language code. */
      localNames: {
        [key: string]: string;
      };
      /** @enum {string|null} */
      zoneType: 'protected_area' | 'community_reserve' | 'wetland' | 'other' | null;
      /** @description A zone's legal designation or a habitat's biome, in English. */
      designation: string | null;
      stateName: string | null;
      color: string | null;
      /** @description Of the outline; null for a point. */
      areaKm2: number | null;
      /** @description West, south, east and north */
      bbox: number[];
      isSample: boolean;
      geometry:
        | components['schemas']['Point']
        | components['schemas']['Polygon']
        | components['schemas']['MultiPolygon'];
      source: string;
      licence: string;
    };
    MultiPolygon: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'MultiPolygon';
      coordinates: number[][][][];
    };
    /** @description `language` is that of the email. */
    CodeRequestInput: {
      /** Format: email */
      email: string;
      language?: components['schemas']['Language'];
    };
    /**
     * @default en
     * @enum {string}
     */
    Language: 'en' | 'hi' | 'bn' | 'ta' | 'te' | 'mr' | 'kn' | 'ml' | 'gu' | 'or';
    Session: {
      token: string;
      user: components['schemas']['User'];
    };
    /** @description An account, as only its holder sees it. */
    User: {
      /** Format: uuid */
      id: string;
      email: string;
      /** @description null until the user chooses one. */
      displayName: string | null;
      language: components['schemas']['Language'];
      roles: components['schemas']['Role'][];
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    Role: 'contributor' | 'curator';
    /** @description `language` applies only to a new account. */
    VerificationInput: {
      /** Format: email */
      email: string;
      code: string;
      language?: components['schemas']['Language'];
    };
    ChangePage: {
      items: components['schemas']['Change'][];
      nextVersion: number;
      hasMore: boolean;
    };
    Change:
      | {
          /** @enum {string} */
          kind: 'observation';
          /** Format: uuid */
          id: string;
          changeVersion: number;
          record: components['schemas']['OwnObservation'] | null;
        }
      | {
          /** @enum {string} */
          kind: 'annotation';
          /** Format: uuid */
          id: string;
          changeVersion: number;
          record: components['schemas']['OwnAnnotation'] | null;
        };
    /** @description The owner's complete copy. */
    OwnObservation: {
      /** Format: uuid */
      id: string;
      isOwner: boolean;
      /** @description Whether viewers other than the owner get the position rounded to 0.1 degrees. */
      isObscured: boolean;
      isSample: boolean;
      speciesId: string | null;
      species: components['schemas']['ObservedSpecies'] | null;
      freeTextName: string | null;
      count: number;
      /**
       * Format: date
       * @description The day in India.
       */
      observedOn: string;
      /**
       * Format: date-time
       * @description The start of observedOn if isDateOnly.
       */
      observedAt: string;
      /** @description The time of day is unknown or withheld. */
      isDateOnly: boolean;
      season: components['schemas']['Season'];
      lifeStage: components['schemas']['LifeStage'] | null;
      lat: number;
      lng: number;
      photoKeys: string[];
      photoCredits: components['schemas']['PhotoCredit'][];
      sharing: components['schemas']['Sharing'];
      status: components['schemas']['RecordStatus'];
      /** @description Such as `CC-BY-4.0`; null if none. */
      licence: string | null;
      sourceDataset: components['schemas']['SourceDataset'] | null;
      localKnowledge: string | null;
      /** @description The credit for localKnowledge. */
      communityName: string | null;
      /** Format: uuid */
      projectId: string | null;
      projectName: string | null;
      /**
       * Format: uuid
       * @description null if withheld or a former contributor.
       */
      userId: string | null;
      observerName: string | null;
      accuracyM: number;
      notes: string;
      blurLocation: boolean;
      /** @enum {string} */
      source: 'field' | 'import';
      /** Format: date-time */
      updatedAt: string;
      changeVersion: number;
      review: components['schemas']['ReviewOutcome'] | null;
      /** @description How many suggestions were accepted. */
      identificationCount: number;
    };
    /** @enum {string} */
    Season: 'winter' | 'summer' | 'monsoon' | 'post_monsoon';
    /** @enum {string} */
    LifeStage:
      | 'new_leaves'
      | 'flowering'
      | 'fruiting'
      | 'leaf_fall'
      | 'nesting'
      | 'young'
      | 'arrival'
      | 'departure';
    PhotoCredit: {
      /** Format: uuid */
      key: string;
      credit: string;
      licence: string | null;
    };
    SourceDataset: {
      name: string | null;
      url: string | null;
      credit: string | null;
    };
    Credit: {
      /** @enum {string} */
      topic: 'species' | 'local_names' | 'state' | 'district' | 'zone' | 'habitat' | 'range';
      source: string;
      /** @description null when the source states none. */
      licence: string | null;
      rowCount: number;
    };
    ZonePreview: {
      whole: components['schemas']['ZoneOutline'];
      /** @description Each outline of a file that has 2 to 50. `whole` is their union. */
      parts: components['schemas']['ZoneOutline'][];
    };
    ZoneOutline: {
      name: string | null;
      geometry: components['schemas']['Polygon'] | components['schemas']['MultiPolygon'];
      areaKm2: number;
    };
    ZoneFileInput: {
      /** @description A GeoJSON, KML or KMZ file. */
      contentBase64: string;
    };
    ZoneInput: {
      name: string;
      /** @default {} */
      localNames?: {
        en?: string;
        hi?: string;
        bn?: string;
        ta?: string;
        te?: string;
        mr?: string;
        kn?: string;
        ml?: string;
        gu?: string;
        or?: string;
      };
      /** @enum {string} */
      zoneType: 'protected_area' | 'community_reserve' | 'wetland' | 'other';
      /** @default null */
      stateName?: string | null;
      source: string;
      /** @default null */
      licence?: string | null;
      /** @description Required for a new zone. An edit without it keeps the outline. */
      geometry?: components['schemas']['Polygon'] | components['schemas']['MultiPolygon'];
    };
    Species: {
      id: string;
      scientificName: string;
      kingdom: components['schemas']['Kingdom'];
      group: components['schemas']['TaxonGroup'];
      family: string | null;
      status: components['schemas']['RedListStatus'];
      /** @description Records are obscured whatever the status. */
      isSensitive: boolean;
      localNames: {
        en?: string;
        hi?: string;
        bn?: string;
        ta?: string;
        te?: string;
        mr?: string;
        kn?: string;
        ml?: string;
        gu?: string;
        or?: string;
      };
    };
    SpeciesInput: {
      scientificName: string;
      kingdom: components['schemas']['Kingdom'];
      group: components['schemas']['TaxonGroup'];
      family?: string | null;
      status?: components['schemas']['RedListStatus'];
      isSensitive?: boolean;
      /** @description null removes a name. A language that is left out keeps its name. */
      localNames?: {
        en?: string | null;
        hi?: string | null;
        bn?: string | null;
        ta?: string | null;
        te?: string | null;
        mr?: string | null;
        kn?: string | null;
        ml?: string | null;
        gu?: string | null;
        or?: string | null;
      };
    };
    SpeciesChangeInput: {
      scientificName?: string;
      kingdom?: components['schemas']['Kingdom'];
      group?: components['schemas']['TaxonGroup'];
      family?: string | null;
      status?: components['schemas']['RedListStatus'];
      isSensitive?: boolean;
      /** @description null removes a name. A language that is left out keeps its name. */
      localNames?: {
        en?: string | null;
        hi?: string | null;
        bn?: string | null;
        ta?: string | null;
        te?: string | null;
        mr?: string | null;
        kn?: string | null;
        ml?: string | null;
        gu?: string | null;
        or?: string | null;
      };
    };
    DeviceInput: {
      token: string;
    };
    ExportSummary: {
      /** @description In CSV and GeoJSON. */
      recordCount: number;
      /** @description In a Darwin Core Archive. */
      archiveRecordCount: number;
    };
    /** @enum {string} */
    ExportFormat: 'csv' | 'geojson' | 'dwca';
    UnidentifiedObservation: {
      observation: components['schemas']['Observation'];
      suggestionCount: number;
    };
    /** @description An observation as one viewer may see it. A withheld field is null. */
    Observation: {
      /** Format: uuid */
      id: string;
      isOwner: boolean;
      /** @description Whether viewers other than the owner get the position rounded to 0.1 degrees. */
      isObscured: boolean;
      isSample: boolean;
      speciesId: string | null;
      species: components['schemas']['ObservedSpecies'] | null;
      freeTextName: string | null;
      count: number;
      /**
       * Format: date
       * @description The day in India.
       */
      observedOn: string;
      /**
       * Format: date-time
       * @description The start of observedOn if isDateOnly.
       */
      observedAt: string;
      /** @description The time of day is unknown or withheld. */
      isDateOnly: boolean;
      season: components['schemas']['Season'];
      lifeStage: components['schemas']['LifeStage'] | null;
      lat: number;
      lng: number;
      photoKeys: string[];
      photoCredits: components['schemas']['PhotoCredit'][];
      sharing: components['schemas']['Sharing'];
      status: components['schemas']['RecordStatus'];
      /** @description Such as `CC-BY-4.0`; null if none. */
      licence: string | null;
      sourceDataset: components['schemas']['SourceDataset'] | null;
      localKnowledge: string | null;
      /** @description The credit for localKnowledge. */
      communityName: string | null;
      /** Format: uuid */
      projectId: string | null;
      projectName: string | null;
      /**
       * Format: uuid
       * @description null if withheld or a former contributor.
       */
      userId: string | null;
      observerName: string | null;
      accuracyM: number | null;
      notes: string | null;
      blurLocation: boolean | null;
      /** @enum {string|null} */
      source: 'field' | 'import' | null;
      /** Format: date-time */
      updatedAt: string | null;
    };
    Suggestion: {
      /** Format: uuid */
      id: string;
      species: components['schemas']['ObservedSpecies'];
      isOwn: boolean;
      /** @description null if unset or withheld. */
      authorName: string | null;
      note: string;
      /** Format: date */
      day: string;
      /** @description Oldest first. */
      acceptances: components['schemas']['SuggestionAcceptance'][];
    };
    SuggestionAcceptance: {
      /** @enum {string} */
      role: 'owner' | 'curator';
      /** Format: date */
      day: string;
      replacedScientificName: string | null;
    };
    SuggestionInput: {
      speciesId: string;
      /** @default  */
      note?: string;
    };
    ImportSummary: {
      /** Format: uuid */
      id: string;
      /**
       * @description An undone import has no content.
       * @enum {string}
       */
      state: 'done' | 'undone';
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      projectId: string | null;
      fileName: string;
      fileFingerprint: string;
      rowsTotal: number;
      rowsAccepted: number;
    };
    ImportInput: {
      /** Format: uuid */
      id: string;
      fileName: string;
      /** @description Equal for equal files. */
      fileFingerprint: string;
      /**
       * Format: uuid
       * @default null
       */
      projectId?: string | null;
      /**
       * @description Applies without projectId. A project's default applies otherwise.
       * @default private
       * @enum {string}
       */
      sharing?: 'open' | 'private';
      columnMap?: components['schemas']['ImportColumnMap'];
      rows: components['schemas']['ImportRowInput'][];
      /**
       * @description The rows that the phone skipped.
       * @default []
       */
      errors?: components['schemas']['ImportRowErrorInput'][];
      /** @default [] */
      speciesChoices?: {
        name: string;
        speciesId: string;
      }[];
    };
    /** @default {} */
    ImportColumnMap: {
      name?: string;
      date?: string;
      year?: string;
      month?: string;
      day?: string;
      lat?: string;
      lng?: string;
      count?: string;
      time?: string;
      notes?: string;
      lifeStage?: string;
      licence?: string;
      credit?: string;
    };
    ImportRowInput: {
      /** @description As a spreadsheet numbers it. */
      rowNumber: number;
      name: string;
      /**
       * Format: date
       * @description The day in India.
       */
      date: string;
      /**
       * Format: date-time
       * @description Only if the time is known.
       */
      observedAt?: string;
      lat: number;
      lng: number;
      count: number;
      accuracyM?: number;
      isObscuredBySource?: boolean;
      lifeStage?: components['schemas']['LifeStage'];
      notes?: string;
      /** @description As the file states it. */
      licence?: string;
      credit?: string;
      datasetName?: string;
      sourceUrl?: string;
    };
    ImportRowErrorInput: {
      /** @description As a spreadsheet numbers it. */
      rowNumber: number;
      code: components['schemas']['ImportRowErrorCode'];
      column: string;
      value: string;
    };
    /** @enum {string} */
    ImportRowErrorCode:
      | 'too_many_cells'
      | 'name_missing'
      | 'name_too_long'
      | 'date_missing'
      | 'date_unreadable'
      | 'date_not_one_day'
      | 'date_too_early'
      | 'date_in_future'
      | 'coordinates_missing'
      | 'coordinates_unreadable'
      | 'coordinates_out_of_range'
      | 'count_unreadable'
      | 'count_out_of_range'
      | 'absent';
    ImportJob: {
      /** Format: uuid */
      id: string;
      /**
       * @description An undone import has no content.
       * @enum {string}
       */
      state: 'done' | 'undone';
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      projectId: string | null;
      fileName: string;
      fileFingerprint: string;
      rowsTotal: number;
      rowsAccepted: number;
      columnMap: components['schemas']['ImportColumnMap'];
      errors: components['schemas']['ImportRowErrorInput'][];
    };
    Insights: {
      area: components['schemas']['InsightsArea'];
      /** Format: date */
      from: string;
      /** Format: date */
      to: string;
      taxon: components['schemas']['TaxonGroup'] | null;
      /** Format: date-time */
      computedAt: string;
      recordCount: number;
      richness: number;
      /** @description False under 10 records: show no trend. */
      hasEnoughData: boolean;
      seasons: {
        season: components['schemas']['Season'];
        recordCount: number;
        richness: number;
        threatenedRichness: number;
      }[];
      threatened: components['schemas']['SpeciesCount'][];
      /** @description Every month of the period, as YYYY-MM. */
      trend: {
        month: string;
        recordCount: number;
      }[];
    };
    InsightsArea: {
      /** @enum {string} */
      kind: 'state' | 'district' | 'zone' | 'habitat' | 'project' | 'drawn';
      name: string | null;
      localNames: {
        [key: string]: string;
      };
      stateName: string | null;
      areaKm2: number;
      /** @description Simplified for a small map. */
      outline: {
        /** @enum {string} */
        type: 'MultiPolygon';
        coordinates: number[][][][];
      };
      source: string | null;
      licence: string | null;
      isSample: boolean;
    };
    SpeciesCount: {
      species: components['schemas']['Species'];
      recordCount: number;
    };
    /** @description Both days are included, as they fall in India. */
    InsightsInput: {
      areaId?: string;
      areaGeo?: components['schemas']['Polygon'] | components['schemas']['MultiPolygon'];
      /**
       * Format: uuid
       * @description Selects the project's area.
       */
      projectId?: string;
      /** Format: date */
      from: string;
      /** Format: date */
      to: string;
      taxon?: components['schemas']['TaxonGroup'];
    };
    InsightDetails: {
      effort: {
        /** @description Of records that are not obscured. */
        observerCount: number;
        surveyDayCount: number;
        unidentifiedCount: number;
      };
      nearbyThreatened: components['schemas']['SpeciesCount'][];
      /** @description null under 10 identified records. */
      diversity: {
        shannon: number;
        simpson: number;
        chao1: number;
        rarefaction: {
          recordCount: number;
          richness: number;
        }[];
      } | null;
      seasonYears: {
        year: number;
        season: components['schemas']['Season'];
        recordCount: number;
        richness: number;
        isPartial: boolean;
      }[];
      previousPeriod: {
        /** Format: date */
        from: string;
        /** Format: date */
        to: string;
        recordCount: number;
        richness: number;
        newlyRecorded: {
          speciesCount: number;
          /** @description The 25 with the most records. */
          items: components['schemas']['SpeciesCount'][];
        };
        notRecordedAgain: {
          speciesCount: number;
          /** @description The 25 with the most records. */
          items: components['schemas']['SpeciesCount'][];
        };
      };
      calendar: {
        lifeStage: components['schemas']['LifeStage'];
        /** @description Twelve counts, January first. */
        monthCounts: number[];
      }[];
      threatAnnotationCount: number;
      sources: {
        name: string | null;
        licence: string | null;
        recordCount: number;
      }[];
      hasSamples: boolean;
    };
    SpeciesRegister: {
      projectName: string;
      communityName: string | null;
      area: components['schemas']['InsightsArea'] | null;
      /** Format: date-time */
      computedAt: string;
      unidentifiedCount: number;
      entries: {
        species: components['schemas']['Species'];
        recordCount: number;
        seasons: components['schemas']['Season'][];
        /** Format: date */
        firstObservedOn: string;
        /** Format: date */
        lastObservedOn: string;
      }[];
    };
    ArticleSummary: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['ArticleKind'];
      title: string;
      lang: components['schemas']['Language'];
      topic: components['schemas']['ArticleTopic'];
      /** @description The start of the first paragraph, as plain text. */
      summary: string;
      readingMinutes: number;
      isPublished: boolean;
      /** @description Model-written, and reviewed by no curator. */
      isUnreviewed: boolean;
      /**
       * Format: date-time
       * @description The first publication.
       */
      publishedAt: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @enum {string} */
    ArticleKind: 'resource' | 'news';
    Article: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['ArticleKind'];
      title: string;
      lang: components['schemas']['Language'];
      topic: components['schemas']['ArticleTopic'];
      /** @description The start of the first paragraph, as plain text. */
      summary: string;
      readingMinutes: number;
      isPublished: boolean;
      /** @description Model-written, and reviewed by no curator. */
      isUnreviewed: boolean;
      /**
       * Format: date-time
       * @description The first publication.
       */
      publishedAt: string | null;
      /** Format: date-time */
      updatedAt: string;
      bodyRich: string;
    };
    ArticleInput: {
      kind: components['schemas']['ArticleKind'];
      title: string;
      lang: components['schemas']['Language'];
      topic: components['schemas']['ArticleTopic'];
      /** @description Markdown. */
      bodyRich: string;
      isPublished: boolean;
      /**
       * @description True clears `isUnreviewed`.
       * @default false
       */
      isReviewed?: boolean;
    };
    ObservationMap: {
      clusters: components['schemas']['MapCluster'][];
      points: components['schemas']['MapPoint'][];
    };
    /** @description Several observations, at their mean position. */
    MapCluster: {
      lat: number;
      lng: number;
      count: number;
      /** @description West, south, east, north. GET /observations with it lists the records. */
      bbox: number[];
      /** @description false when zooming in cannot separate them. */
      canSplit: boolean;
      /** @description All are obscured, and lie in one 0.1° cell. */
      isObscured: boolean;
    };
    /** @description One observation. */
    MapPoint: {
      /** Format: uuid */
      id: string;
      lat: number;
      lng: number;
      group: components['schemas']['TaxonGroup'] | null;
      /** @description lat and lng are rounded. false for the owner. */
      isObscured: boolean;
    };
    UploadedPhoto: {
      /** Format: uuid */
      key: string;
    };
    /**
     * @default full
     * @enum {string}
     */
    PhotoSize: 'full' | 'thumbnail';
    FlagInput: {
      /**
       * Format: uuid
       * @description The id of an observation or an open annotation.
       */
      targetId: string;
      /** @description Free text, or a code that the app translates, such as `wrong_species`. */
      reason: string;
      /** @default  */
      note?: string;
      /**
       * Format: uuid
       * @description New for each flag and the same on its retries.
       */
      flagId?: string;
    };
    ReviewPage: {
      items: components['schemas']['Review'][];
      nextCursor: string | null;
      counts: {
        pending: number;
        edit_requested: number;
        hidden: number;
      };
    };
    Review: {
      /** Format: uuid */
      id: string;
      state: components['schemas']['ReviewState'];
      record:
        | {
            /** @enum {string} */
            kind: 'observation';
            observation: components['schemas']['Observation'];
          }
        | {
            /** @enum {string} */
            kind: 'annotation';
            annotation: components['schemas']['Annotation'];
          };
      /** @description Up to 20, with curators' flags first. */
      flags: components['schemas']['Flag'][];
      /** @description Oldest first. */
      actions: components['schemas']['LoggedReviewAction'][];
    };
    /** @description An open flag, without its author or time. */
    Flag: {
      reason: string;
      note: string;
      /** @enum {string} */
      role: 'visitor' | 'contributor' | 'curator';
    };
    LoggedReviewAction: {
      action: components['schemas']['ReviewAction'];
      message: string | null;
      curatorName: string | null;
      /** Format: date */
      day: string;
    };
    /** @enum {string} */
    ReviewAction: 'approve' | 'hide' | 'unhide' | 'request_edit';
    /**
     * @description `pending` includes the records that were edited on request.
     * @default pending
     * @enum {string}
     */
    ReviewQueue: 'pending' | 'edit_requested' | 'hidden';
    ReviewDecisionInput: {
      action: components['schemas']['ReviewAction'];
      /** @description For the owner. */
      message?: string;
    };
    ObisSample: {
      /** @description At most 100 of `total`. */
      items: components['schemas']['ObisOccurrence'][];
      total: number;
      /** @description The requested box, expanded to the cache grid. */
      bbox: number[];
      /** Format: date-time */
      accessedAt: string;
      credit: string;
    };
    ObisOccurrence: {
      id: string;
      scientificName: string;
      lat: number;
      lng: number;
      /** @description Free text: a year, a month, a day, a timestamp or an interval. */
      eventDate: string | null;
      datasetId: string | null;
      datasetName: string | null;
      licence: string | null;
    };
    Revalidation: {
      items: components['schemas']['ObservationState'][];
    };
    /** @description Fields of Observation. A cached copy that differs in one of them is outdated. */
    ObservationState: {
      /** Format: uuid */
      id: string;
      /** @description Whether viewers other than the owner get the position rounded to 0.1 degrees. */
      isObscured: boolean;
      speciesId: string | null;
      localKnowledge: string | null;
      /** Format: uuid */
      projectId: string | null;
      /**
       * Format: uuid
       * @description null if withheld or a former contributor.
       */
      userId: string | null;
      /** Format: date-time */
      updatedAt: string | null;
    };
    RevalidationInput: {
      ids: string[];
    };
    /** @description The server derives id, userId, season, status and source, and ignores them here. */
    ObservationInput: {
      /** Format: date-time */
      updatedAt: string;
      /**
       * Format: uuid
       * @description New for each edit and the same on its retries. Defaults to a hash of the body.
       */
      editId?: string;
      speciesId?: string | null;
      freeTextName?: string | null;
      count: number;
      /** Format: date-time */
      observedAt: string;
      /** @default false */
      isDateOnly?: boolean;
      lat: number;
      lng: number;
      /**
       * @description -1 when placed by hand.
       * @default -1
       */
      accuracyM?: number;
      /** @default null */
      lifeStage?: components['schemas']['LifeStage'] | null;
      /** @default  */
      notes?: string;
      localKnowledge?: string | null;
      /** @default [] */
      photoKeys?: string[];
      /**
       * Format: uuid
       * @default null
       */
      projectId?: string | null;
      sharing: components['schemas']['Sharing'];
      /** @default false */
      blurLocation?: boolean;
      /** @description The value in the copy that was edited; 0 if omitted. A species that a later identification replaced is not restored. */
      identificationCount?: number;
      /** @enum {boolean} */
      deleted?: false;
    };
    ProjectSummary: {
      /** Format: uuid */
      id: string;
      name: string;
      description: string;
      defaultSharing: components['schemas']['Sharing'];
      consentNote: string;
      allowsLocalKnowledge: boolean;
      communityName: string | null;
      /** Format: date */
      consentedOn: string | null;
      isLead: boolean;
      hasArea: boolean;
      memberCount: number;
    };
    Project: {
      /** Format: uuid */
      id: string;
      name: string;
      description: string;
      defaultSharing: components['schemas']['Sharing'];
      consentNote: string;
      allowsLocalKnowledge: boolean;
      communityName: string | null;
      /** Format: date */
      consentedOn: string | null;
      isLead: boolean;
      hasArea: boolean;
      memberCount: number;
      areaGeo: components['schemas']['Polygon'] | components['schemas']['MultiPolygon'] | null;
      members: components['schemas']['ProjectMember'][];
      /** @description Empty except for the lead. */
      invitations: components['schemas']['SentInvitation'][];
      recordCount: number;
      speciesCount: number;
      /** @description The notes that are public while allowsLocalKnowledge is true. */
      localKnowledgeCount: number;
      /** @description The public positions of the latest records. */
      positions: {
        lat: number;
        lng: number;
        isObscured: boolean;
      }[];
    };
    SentInvitation: {
      /** Format: uuid */
      id: string;
      email: string;
    };
    ProjectInput: {
      /**
       * Format: uuid
       * @description Makes a retried creation idempotent.
       */
      id?: string;
      name: string;
      /** @default  */
      description?: string;
      /** @default null */
      areaGeo?: components['schemas']['Polygon'] | components['schemas']['MultiPolygon'] | null;
      defaultSharing?: components['schemas']['Sharing'];
      /** @default  */
      consentNote?: string;
      /** @default false */
      allowsLocalKnowledge?: boolean;
      /** @default null */
      communityName?: string | null;
      /**
       * Format: date
       * @default null
       */
      consentedOn?: string | null;
    };
    ProjectSpecies: {
      id: string;
      scientificName: string;
      localNames: {
        [key: string]: string;
      };
      group: components['schemas']['TaxonGroup'];
      status: components['schemas']['RedListStatus'];
      recordCount: number;
    };
    InvitationInput: {
      /** Format: email */
      email: string;
    };
    /** @description An invitation with its project's name and terms. */
    Invitation: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      projectId: string;
      name: string;
      description: string;
      defaultSharing: components['schemas']['Sharing'];
      consentNote: string;
      allowsLocalKnowledge: boolean;
      communityName: string | null;
      /** Format: date */
      consentedOn: string | null;
      leadName: string | null;
    };
    HandoverInput: {
      /** Format: uuid */
      userId: string;
    };
    SpeciesRange: {
      /**
       * @description `derived` is the 0.5° cells that hold open records at their public positions.
       * @enum {string}
       */
      origin: 'sourced' | 'sample' | 'derived' | 'none';
      geometry: components['schemas']['MultiPolygon'] | null;
      /** @description West, south, east and north */
      bbox: number[] | null;
      source: string | null;
      licence: string | null;
    };
    ReportSummary: {
      /** Format: uuid */
      id: string;
      title: string;
      authorName: string | null;
      isOwner: boolean;
      isOpenData: boolean;
      isPublished: boolean;
      /** @description By a curator. It cannot be published again. */
      isWithdrawn: boolean;
      /** Format: date-time */
      createdAt: string;
      area: components['schemas']['InsightsArea'];
      /** Format: date */
      from: string;
      /** Format: date */
      to: string;
      recordCount: number;
      richness: number;
    };
    Report: {
      /** Format: uuid */
      id: string;
      title: string;
      authorName: string | null;
      isOwner: boolean;
      isOpenData: boolean;
      isPublished: boolean;
      /** @description By a curator. It cannot be published again. */
      isWithdrawn: boolean;
      /** Format: date-time */
      createdAt: string;
      notes: string;
      insights: components['schemas']['Insights'];
      details: components['schemas']['InsightDetails'];
    };
    ReportInput: {
      /**
       * Format: uuid
       * @description With it, a retry creates no second report.
       */
      id?: string;
      title: string;
      /** @default  */
      notes?: string;
      selection: components['schemas']['InsightsInput'];
      /** @default false */
      includesProjectRecords?: boolean;
    };
    ReportChangeInput: {
      title?: string;
      notes?: string;
      isPublished?: boolean;
    };
    SpeciesDetail: {
      id: string;
      scientificName: string;
      kingdom: components['schemas']['Kingdom'];
      group: components['schemas']['TaxonGroup'];
      family: string | null;
      status: components['schemas']['RedListStatus'];
      /** @description Records are obscured whatever the status. */
      isSensitive: boolean;
      localNames: {
        en?: string;
        hi?: string;
        bn?: string;
        ta?: string;
        te?: string;
        mr?: string;
        kn?: string;
        ml?: string;
        gu?: string;
        or?: string;
      };
      otherNames: {
        en?: string[];
        hi?: string[];
        bn?: string[];
        ta?: string[];
        te?: string[];
        mr?: string[];
        kn?: string[];
        ml?: string[];
        gu?: string[];
        or?: string[];
      };
      /** @description The languages whose entry in localNames no source confirms. */
      modelLabelledLanguages: components['schemas']['NameLanguage'][];
      synonyms: string[];
      /** @description On the seed list of widely known species. */
      isSeed: boolean;
      /** @description The credit of the checklist that lists the species. */
      source: string;
      licence: string | null;
      monthCounts: components['schemas']['SpeciesMonthCount'][];
      recentPhotos: components['schemas']['SpeciesPhoto'][];
      localKnowledge: components['schemas']['SpeciesLocalKnowledge'][];
    };
    /** @enum {string} */
    NameLanguage: 'en' | 'hi' | 'bn' | 'ta' | 'te' | 'mr' | 'kn' | 'ml' | 'gu' | 'or';
    SpeciesMonthCount: {
      /** @description 1 for January, over all years. */
      month: number;
      lifeStage: components['schemas']['LifeStage'] | null;
      recordCount: number;
    };
    SpeciesPhoto: {
      /** Format: uuid */
      observationId: string;
      /** Format: date */
      observedOn: string;
      /** Format: uuid */
      key: string;
      credit: string | null;
      /** @description Null when it is the record's licence. */
      licence: string | null;
    };
    SpeciesLocalKnowledge: {
      /** Format: uuid */
      observationId: string;
      /** Format: date */
      observedOn: string;
      text: string;
      communityName: string | null;
    };
    CatalogueManifest: {
      version: string;
      speciesCount: number;
      pages: {
        index: number;
        version: string;
      }[];
      /** @description The species with the most open records, most recorded first. */
      commonSpeciesIds: string[];
    };
    CataloguePage: {
      index: number;
      version: string;
      items: components['schemas']['CatalogueSpecies'][];
    };
    CatalogueSpecies: {
      id: string;
      scientificName: string;
      kingdom: components['schemas']['Kingdom'];
      group: components['schemas']['TaxonGroup'];
      family: string | null;
      status: components['schemas']['RedListStatus'];
      /** @description Records are obscured whatever the status. */
      isSensitive: boolean;
      localNames: {
        en?: string;
        hi?: string;
        bn?: string;
        ta?: string;
        te?: string;
        mr?: string;
        kn?: string;
        ml?: string;
        gu?: string;
        or?: string;
      };
      otherNames: {
        en?: string[];
        hi?: string[];
        bn?: string[];
        ta?: string[];
        te?: string[];
        mr?: string[];
        kn?: string[];
        ml?: string[];
        gu?: string[];
        or?: string[];
      };
      /** @description The languages whose entry in localNames no source confirms. */
      modelLabelledLanguages: components['schemas']['NameLanguage'][];
      synonyms: string[];
      /** @description On the seed list of widely known species. */
      isSeed: boolean;
    };
    SpeciesMatch: {
      name: string;
      /** @enum {string} */
      outcome: 'matched' | 'ambiguous' | 'unmatched';
      /** @description One species when matched, several when ambiguous, else none. */
      candidates: components['schemas']['Species'][];
    };
    SpeciesMatchInput: {
      names: string[];
    };
    ProfileInput: {
      displayName?: string | null;
      language?: components['schemas']['Language'];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type DeletionRecordCounts = components['schemas']['DeletionRecordCounts'];
export type ProjectMember = components['schemas']['ProjectMember'];
export type Problem = components['schemas']['Problem'];
export type ProblemCode = components['schemas']['ProblemCode'];
export type AccountDeletionInput = components['schemas']['AccountDeletionInput'];
export type AlertRule = components['schemas']['AlertRule'];
export type AlertRuleKind = components['schemas']['AlertRuleKind'];
export type ObservedSpecies = components['schemas']['ObservedSpecies'];
export type Kingdom = components['schemas']['Kingdom'];
export type TaxonGroup = components['schemas']['TaxonGroup'];
export type RedListStatus = components['schemas']['RedListStatus'];
export type AreaSummary = components['schemas']['AreaSummary'];
export type AreaKind = components['schemas']['AreaKind'];
export type Polygon = components['schemas']['Polygon'];
export type ArticleTopic = components['schemas']['ArticleTopic'];
export type AlertRuleInput = components['schemas']['AlertRuleInput'];
export type Notification = components['schemas']['Notification'];
export type ReadMarkInput = components['schemas']['ReadMarkInput'];
export type Annotation = components['schemas']['Annotation'];
export type AnnotationCategory = components['schemas']['AnnotationCategory'];
export type AnnotationGeometry = components['schemas']['AnnotationGeometry'];
export type Point = components['schemas']['Point'];
export type LineString = components['schemas']['LineString'];
export type Sharing = components['schemas']['Sharing'];
export type RecordStatus = components['schemas']['RecordStatus'];
export type OwnAnnotation = components['schemas']['OwnAnnotation'];
export type ReviewOutcome = components['schemas']['ReviewOutcome'];
export type ReviewState = components['schemas']['ReviewState'];
export type AnnotationInput = components['schemas']['AnnotationInput'];
export type Area = components['schemas']['Area'];
export type MultiPolygon = components['schemas']['MultiPolygon'];
export type CodeRequestInput = components['schemas']['CodeRequestInput'];
export type Language = components['schemas']['Language'];
export type Session = components['schemas']['Session'];
export type User = components['schemas']['User'];
export type Role = components['schemas']['Role'];
export type VerificationInput = components['schemas']['VerificationInput'];
export type ChangePage = components['schemas']['ChangePage'];
export type Change = components['schemas']['Change'];
export type OwnObservation = components['schemas']['OwnObservation'];
export type Season = components['schemas']['Season'];
export type LifeStage = components['schemas']['LifeStage'];
export type PhotoCredit = components['schemas']['PhotoCredit'];
export type SourceDataset = components['schemas']['SourceDataset'];
export type Credit = components['schemas']['Credit'];
export type ZonePreview = components['schemas']['ZonePreview'];
export type ZoneOutline = components['schemas']['ZoneOutline'];
export type ZoneFileInput = components['schemas']['ZoneFileInput'];
export type ZoneInput = components['schemas']['ZoneInput'];
export type Species = components['schemas']['Species'];
export type SpeciesInput = components['schemas']['SpeciesInput'];
export type SpeciesChangeInput = components['schemas']['SpeciesChangeInput'];
export type DeviceInput = components['schemas']['DeviceInput'];
export type ExportSummary = components['schemas']['ExportSummary'];
export type ExportFormat = components['schemas']['ExportFormat'];
export type UnidentifiedObservation = components['schemas']['UnidentifiedObservation'];
export type Observation = components['schemas']['Observation'];
export type Suggestion = components['schemas']['Suggestion'];
export type SuggestionAcceptance = components['schemas']['SuggestionAcceptance'];
export type SuggestionInput = components['schemas']['SuggestionInput'];
export type ImportSummary = components['schemas']['ImportSummary'];
export type ImportInput = components['schemas']['ImportInput'];
export type ImportColumnMap = components['schemas']['ImportColumnMap'];
export type ImportRowInput = components['schemas']['ImportRowInput'];
export type ImportRowErrorInput = components['schemas']['ImportRowErrorInput'];
export type ImportRowErrorCode = components['schemas']['ImportRowErrorCode'];
export type ImportJob = components['schemas']['ImportJob'];
export type Insights = components['schemas']['Insights'];
export type InsightsArea = components['schemas']['InsightsArea'];
export type SpeciesCount = components['schemas']['SpeciesCount'];
export type InsightsInput = components['schemas']['InsightsInput'];
export type InsightDetails = components['schemas']['InsightDetails'];
export type SpeciesRegister = components['schemas']['SpeciesRegister'];
export type ArticleSummary = components['schemas']['ArticleSummary'];
export type ArticleKind = components['schemas']['ArticleKind'];
export type Article = components['schemas']['Article'];
export type ArticleInput = components['schemas']['ArticleInput'];
export type ObservationMap = components['schemas']['ObservationMap'];
export type MapCluster = components['schemas']['MapCluster'];
export type MapPoint = components['schemas']['MapPoint'];
export type UploadedPhoto = components['schemas']['UploadedPhoto'];
export type PhotoSize = components['schemas']['PhotoSize'];
export type FlagInput = components['schemas']['FlagInput'];
export type ReviewPage = components['schemas']['ReviewPage'];
export type Review = components['schemas']['Review'];
export type Flag = components['schemas']['Flag'];
export type LoggedReviewAction = components['schemas']['LoggedReviewAction'];
export type ReviewAction = components['schemas']['ReviewAction'];
export type ReviewQueue = components['schemas']['ReviewQueue'];
export type ReviewDecisionInput = components['schemas']['ReviewDecisionInput'];
export type ObisSample = components['schemas']['ObisSample'];
export type ObisOccurrence = components['schemas']['ObisOccurrence'];
export type Revalidation = components['schemas']['Revalidation'];
export type ObservationState = components['schemas']['ObservationState'];
export type RevalidationInput = components['schemas']['RevalidationInput'];
export type ObservationInput = components['schemas']['ObservationInput'];
export type ProjectSummary = components['schemas']['ProjectSummary'];
export type Project = components['schemas']['Project'];
export type SentInvitation = components['schemas']['SentInvitation'];
export type ProjectInput = components['schemas']['ProjectInput'];
export type ProjectSpecies = components['schemas']['ProjectSpecies'];
export type InvitationInput = components['schemas']['InvitationInput'];
export type Invitation = components['schemas']['Invitation'];
export type HandoverInput = components['schemas']['HandoverInput'];
export type SpeciesRange = components['schemas']['SpeciesRange'];
export type ReportSummary = components['schemas']['ReportSummary'];
export type Report = components['schemas']['Report'];
export type ReportInput = components['schemas']['ReportInput'];
export type ReportChangeInput = components['schemas']['ReportChangeInput'];
export type SpeciesDetail = components['schemas']['SpeciesDetail'];
export type NameLanguage = components['schemas']['NameLanguage'];
export type SpeciesMonthCount = components['schemas']['SpeciesMonthCount'];
export type SpeciesPhoto = components['schemas']['SpeciesPhoto'];
export type SpeciesLocalKnowledge = components['schemas']['SpeciesLocalKnowledge'];
export type CatalogueManifest = components['schemas']['CatalogueManifest'];
export type CataloguePage = components['schemas']['CataloguePage'];
export type CatalogueSpecies = components['schemas']['CatalogueSpecies'];
export type SpeciesMatch = components['schemas']['SpeciesMatch'];
export type SpeciesMatchInput = components['schemas']['SpeciesMatchInput'];
export type ProfileInput = components['schemas']['ProfileInput'];
export type $defs = Record<string, never>;
export interface operations {
  previewAccountDeletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionPreview'];
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 409 `project_needs_lead`, 413 `body_too_large`, 422 `not_a_member` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listAlertRules: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AlertRule'][];
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveAlertRule: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AlertRuleInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertRule'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_alert_rules`, 422 `too_many_vertices`, 422 `unknown_species` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteAlertRule: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Notification'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  countUnreadNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            unreadCount: number;
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReadMarkInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listAnnotations: {
    parameters: {
      query?: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox?: string;
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Annotation'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getAnnotation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Annotation'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveAnnotation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AnnotationInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnAnnotation'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 409 `edit_conflict`, 410 `record_deleted`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteAnnotation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listAreas: {
    parameters: {
      query: {
        kind: components['schemas']['AreaKind'];
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox: string;
        /** @description Detail changes at 6, 8 and 10. */
        zoom: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Area'][];
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listStateBorders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Area'][];
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  searchAreas: {
    parameters: {
      query: {
        q: string;
        kind?: components['schemas']['AreaKind'];
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AreaSummary'][];
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listAreasAtPoint: {
    parameters: {
      query: {
        lat: number;
        lng: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AreaSummary'][];
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getArea: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Area'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  requestSignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequestInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large`, 429 `rate_limited`, 503 `mail_unavailable` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  verifySignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerificationInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description 400 `expired_code`, 400 `invalid_code`, 400 `invalid_request`, 400 `too_many_attempts`, 401 `unauthenticated`, 413 `body_too_large`, 429 `rate_limited` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listChanges: {
    parameters: {
      query?: {
        /** @description The last nextVersion. */
        since?: number | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChangePage'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listCredits: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Credit'][];
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listZones: {
    parameters: {
      query?: {
        q?: string;
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AreaSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  previewZoneFile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ZoneFileInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ZonePreview'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `missing_outline`, 422 `self_intersecting_geometry`, 422 `too_many_vertices`, 422 `unreadable_zone_file`, 422 `wrong_coordinate_system` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveZone: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ZoneInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Area'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteZone: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listSpecies: {
    parameters: {
      query?: {
        q?: string;
        group?: components['schemas']['TaxonGroup'];
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Species'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  addSpecies: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SpeciesInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Species'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 409 `duplicate_species`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSpecies: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SpeciesDetail'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  editSpecies: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SpeciesChangeInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Species'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 409 `duplicate_species`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  registerDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  unregisterDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  summarizeExport: {
    parameters: {
      query: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox?: string;
        /** @description The first day, in India. */
        from?: string;
        /** @description The last day, in India. */
        to?: string;
        /** @description A group or a species id. */
        taxon?: string;
        season?: components['schemas']['Season'];
        projectId?: string;
        /** @description `project` requires projectId. */
        scope: 'open' | 'own' | 'project';
        areaId?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ExportSummary'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  exportObservations: {
    parameters: {
      query: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox?: string;
        /** @description The first day, in India. */
        from?: string;
        /** @description The last day, in India. */
        to?: string;
        /** @description A group or a species id. */
        taxon?: string;
        season?: components['schemas']['Season'];
        projectId?: string;
        /** @description `project` requires projectId. */
        scope: 'open' | 'own' | 'project';
        areaId?: string;
        format: components['schemas']['ExportFormat'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
          'application/geo+json': string;
          'application/zip': string;
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 429 `rate_limited` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listUnidentifiedObservations: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string;
        photos?: 'required' | 'optional';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['UnidentifiedObservation'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listSuggestions: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Suggestion'][];
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  suggestSpecies: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SuggestionInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 413 `body_too_large`, 422 `unknown_species`, 429 `rate_limited` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  acceptSuggestion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listImports: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ImportSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  commitImport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ImportInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportSummary'];
        };
      };
      /** @description 400 `date_in_future`, 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large`, 422 `unknown_species` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getImport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJob'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  undoImport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getInsights: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InsightsInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Insights'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 413 `body_too_large`, 422 `area_without_outline`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getInsightDetails: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InsightsInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InsightDetails'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 413 `body_too_large`, 422 `area_without_outline`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSpeciesRegister: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SpeciesRegister'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listArticles: {
    parameters: {
      query?: {
        q?: string;
        limit?: number;
        kind?: components['schemas']['ArticleKind'];
        topic?: components['schemas']['ArticleTopic'];
        /** @description Comma-separated languages. Articles are listed in their order. */
        lang?: string;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ArticleSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ArticleInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listEditableArticles: {
    parameters: {
      query?: {
        q?: string;
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ArticleSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getEditableArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getObservationMap: {
    parameters: {
      query: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox: string;
        /** @description The first day, in India. */
        from?: string;
        /** @description The last day, in India. */
        to?: string;
        /** @description A group or a species id. */
        taxon?: string;
        season?: components['schemas']['Season'];
        projectId?: string;
        /** @description Mapbox zoom (512 px tiles). */
        zoom: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ObservationMap'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  uploadPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadedPhoto'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `photo_too_large`, 415 `invalid_photo`, 507 `storage_full` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getPhoto: {
    parameters: {
      query?: {
        size?: components['schemas']['PhotoSize'];
      };
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  flagRecord: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FlagInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found`, 413 `body_too_large`, 429 `rate_limited` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listReviews: {
    parameters: {
      query?: {
        /** @description `pending` includes the records that were edited on request. */
        queue?: components['schemas']['ReviewQueue'];
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReviewPage'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  decideReview: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewDecisionInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 409 `review_conflict`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listObisOccurrences: {
    parameters: {
      query: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ObisSample'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 502 `obis_unavailable`, 504 `obis_timeout` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listObservations: {
    parameters: {
      query?: {
        /** @description `west,south,east,north` in degrees, edges included. */
        bbox?: string;
        /** @description The first day, in India. */
        from?: string;
        /** @description The last day, in India. */
        to?: string;
        /** @description A group or a species id. */
        taxon?: string;
        season?: components['schemas']['Season'];
        projectId?: string;
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Observation'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  revalidateObservations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RevalidationInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Revalidation'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getObservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Observation'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveObservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ObservationInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnObservation'];
        };
      };
      /** @description 400 `date_in_future`, 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 409 `edit_conflict`, 410 `record_deleted`, 413 `body_too_large`, 422 `unknown_photo_key`, 422 `unknown_species` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteObservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listProjects: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ProjectSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  createProject: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProjectInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Project'];
        };
      };
      /** @description 400 `date_in_future`, 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getProject: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Project'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  updateProject: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProjectInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Project'];
        };
      };
      /** @description 400 `date_in_future`, 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteProject: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listProjectSpecies: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ProjectSpecies'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  inviteProjectMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvitationInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 429 `rate_limited` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  cancelInvitation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        invitationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listInvitations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Invitation'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  acceptInvitation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  declineInvitation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  removeProjectMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        userId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 409 `project_needs_lead` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  handOverProject: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HandoverInput'];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `not_a_member` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSpeciesRange: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SpeciesRange'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listReports: {
    parameters: {
      query?: {
        scope?: 'published' | 'own';
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ReportSummary'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `area_without_outline`, 422 `invalid_geometry`, 422 `self_intersecting_geometry`, 422 `too_many_vertices` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getReport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 404 `not_found` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteReport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  changeReport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportChangeInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden`, 404 `not_found`, 413 `body_too_large`, 422 `report_not_open_data` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  withdrawReport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 403 `forbidden` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSpeciesCatalogue: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CatalogueManifest'];
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSpeciesCataloguePage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        index: number | null;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CataloguePage'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  matchSpeciesNames: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SpeciesMatchInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['SpeciesMatch'][];
          };
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description 401 `unauthenticated` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  updateCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileInput'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description 400 `invalid_request`, 401 `unauthenticated`, 413 `body_too_large` */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
