import type { Scene } from '../scene';

const settings = { hasFinishedOnboarding: false };

export const scenes: Scene[] = [
  { name: 'language', settings },
  { name: 'sign-in', settings, steps: (app) => app.tap('common.continue') },
  {
    name: 'location',
    settings,
    async steps(app) {
      await app.tap('common.continue');
      await app.tap('onboarding.skipSignIn');
    },
  },
];
