import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

import type { Links } from './types';

export function createNativeLinks(): Links {
  return {
    prefixes: [Constants.expoConfig?.scheme ?? []].flat().map((scheme) => `${scheme}://`),
    consumePendingUrl() {
      const url = Linking.getLinkingURL();
      Linking.clearInitialURL();
      return url;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        // The native module also keeps this link, and a remounted navigator would open it again.
        Linking.clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },
  };
}
