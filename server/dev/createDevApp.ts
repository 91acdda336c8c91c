import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import type { MailServer } from './startMailServer.js';
import type { PushServer } from './startPushServer.js';
import { testLogins } from './testLogins.js';

/** The real API, plus what the browser preview needs: CORS, test logins, mail and pushes. */
export function createDevApp(
  dependencies: Dependencies,
  mailServer: MailServer,
  pushServer: Pick<PushServer, 'listMessages'>,
): Express {
  return express()
    .use(cors({ exposedHeaders: '*', maxAge: 3600 }))
    .get('/dev/logins', (_request, response) => {
      response.json(Object.values(testLogins));
    })
    .get('/dev/messages', ({ query: { to } }, response) => {
      const messages = mailServer.listMessages().filter((message) => !to || message.to === to);
      response.set('Cache-Control', 'no-store').json(messages);
    })
    .get('/dev/pushes', (_request, response) => {
      response.set('Cache-Control', 'no-store').json(pushServer.listMessages());
    })
    .use(createApp(dependencies));
}
