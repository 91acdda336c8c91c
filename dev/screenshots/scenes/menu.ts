import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'visitor', route: 'Menu' },
  { name: 'signed-in', user: 'contributor', route: 'Menu' },
  { name: 'curator', user: 'curator', route: 'Menu' },
  { name: 'expired', user: 'contributor', route: 'Menu', steps: (app) => app.expireSession() },
  { name: 'create', route: 'Menu', steps: (app) => app.longPress('navigation.newObservation') },
];
