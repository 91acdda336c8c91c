import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import type { MailServer } from './startMailServer.js';
import { testLogins } from './testLogins.js';

/** The real API, plus what the browser preview needs: CORS, the test logins and their mail. */
export function createDevApp(dependencies: Dependencies, mailServer: MailServer): Express {
  return express()
    .use(cors({ exposedHeaders: '*', maxAge: 3600 }))
    .get('/dev/logins', (_request, response) => {
      response.json(Object.values(testLogins));
    })
    .get('/dev/messages', ({ query: { to } }, response) => {
      const messages = mailServer.listMessages().filter((message) => !to || message.to === to);
      response.set('Cache-Control', 'no-store').json(messages);
    })
    .use(createApp(dependencies));
}
