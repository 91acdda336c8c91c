import './systemBars.css';

import { registerRootComponent } from 'expo';

import { App } from '~/App';

import { createPreviewAdapters } from '../adapters/createPreviewAdapters';
import { API_URL } from '../apiUrl';
import { simulateNetwork } from './simulateNetwork';
import { startAutomatedDevice } from './startAutomatedDevice';

export async function startDevice(): Promise<void> {
  if (new URLSearchParams(location.search).has('automation')) {
    return startAutomatedDevice();
  }
  const adapters = simulateNetwork(await createPreviewAdapters(API_URL));
  registerRootComponent(() => <App adapters={adapters} />);
}
