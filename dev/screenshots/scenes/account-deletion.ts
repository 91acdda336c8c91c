import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'preview', user: 'contributor', route: 'DeleteAccount' },
  {
    name: 'handover',
    user: 'lead',
    route: 'DeleteAccount',
    steps: (app) => app.scrollTo('accountDeletion.successor'),
  },
  { name: 'offline', user: 'contributor', route: 'DeleteAccount', isOffline: true },
];
