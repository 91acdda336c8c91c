import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'main', user: 'contributor', route: 'Settings' },
  { name: 'photo-size', route: 'Settings', steps: (app) => app.tap('settings.photoSize') },
  { name: 'language', route: 'Language' },
  { name: 'display-name', user: 'contributor', route: 'DisplayName' },
  { name: 'about', route: 'About' },
  { name: 'about-offline', route: 'About', isOffline: true },
];
