import { randomUUID } from 'node:crypto';

import { createFakeAppState } from './createFakeAppState';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDevice } from './createFakeDevice';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHttp } from './createFakeHttp';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeOfflinePacks } from './createFakeOfflinePacks';
import { createFakePhotos } from './createFakePhotos';
import { createFakePrint } from './createFakePrint';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';

export interface FakeAdapterOptions {
  /** A test server's address. Without it or `send`, every request fails as a network error. */
  apiBaseUrl?: string;
  /** Answers requests in place of a server. */
  send?: (request: Request) => Promise<Response>;
  startTime?: Date;
}

export type HeadlessFakeAdapters = Awaited<ReturnType<typeof createHeadlessFakeAdapters>>;

async function rejectRequest(request: Request): Promise<Response> {
  throw new TypeError(`No apiBaseUrl or send option is set for ${request.method} ${request.url}`);
}

/** One phone's adapters, except those with a view. Runs in plain Node. */
export async function createHeadlessFakeAdapters(options: FakeAdapterOptions = {}) {
  const { apiBaseUrl = 'http://api.vanika.test', startTime } = options;
  const send = options.send ?? (options.apiBaseUrl ? undefined : rejectRequest);
  const appState = createFakeAppState();
  const clock = createFakeClock(startTime);
  const connectivity = createFakeConnectivity();
  const database = await createFakeDatabase();
  const files = createFakeFiles(clock);
  const http = createFakeHttp({ apiBaseUrl, connectivity, files, send });
  const links = createFakeLinks();
  const location = createFakeLocation(clock);
  const notifications = createFakeNotifications(connectivity);

  return {
    appState,
    clock,
    connectivity,
    database,
    device: createFakeDevice(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    http,
    ids: { createUuid: (): string => randomUUID() },
    keyValueStorage: createFakeStorage(),
    links,
    location,
    notifications,
    offlinePacks: createFakeOfflinePacks(),
    photos: createFakePhotos(files),
    print: createFakePrint(files),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(files),

    /**
     * Discards what a killed process loses: timers, listeners, requests in flight and an open
     * transaction. Stored data stays, so starting the app again with these adapters is a restart.
     */
    endProcess(): void {
      clock.cancelTimers();
      http.abandonRequests();
      database.reconnect();
      for (const adapter of [appState, connectivity, links, location, notifications]) {
        adapter.removeListeners();
      }
    },
  };
}
