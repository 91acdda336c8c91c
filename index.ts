import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from '~/adapters/createNativeAdapters';
import { parseApiBaseUrl } from '~/adapters/http/parseApiBaseUrl';
import { App } from '~/App';

// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value when it bundles.
const adapters = createNativeAdapters({
  apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL),
  mapbox: {
    accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    lightStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_LIGHT_STYLE_URL,
    darkStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_DARK_STYLE_URL,
  },
});

registerRootComponent(() => createElement(App, { adapters }));
