import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

async function requestCode(app: AppDriver, email = 'volunteer@example.org') {
  await app.fill('auth.email', email);
  await app.tap('auth.sendCode');
}

export const scenes: Scene[] = [
  { name: 'email', route: 'SignIn' },
  {
    name: 'invalid-email',
    route: 'SignIn',
    isTransient: true,
    steps: (app) => requestCode(app, 'volunteer'),
  },
  {
    name: 'unreachable',
    route: 'SignIn',
    apiFault: { mode: 'unreachable', path: '/auth' },
    steps: requestCode,
  },
  { name: 'code', route: 'SignIn', steps: requestCode },
  {
    name: 'wrong-code',
    route: 'SignIn',
    async steps(app) {
      await requestCode(app);
      await app.fill('auth.code', '000000');
    },
  },
  {
    name: 'sign-out',
    user: 'contributor',
    route: 'Settings',
    isTransient: true,
    steps: (app) => app.tap('auth.signOut'),
  },
];
