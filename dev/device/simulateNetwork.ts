import type { Connectivity, ConnectivityState } from '~/adapters/connectivity/types';
import type { Adapters } from '~/adapters/types';

import type { ApiFault } from './devicePage';

const OFFLINE_STATE: ConnectivityState = { isOnline: false, isWifi: false };
const MOBILE_DATA_STATE: ConnectivityState = { isOnline: true, isWifi: false };

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Adds an airplane mode, mobile data and server faults, which `window.deviceControls` switches. */
export function simulateNetwork(adapters: Adapters): Adapters {
  const connectivityEvents = new EventTarget();
  let simulatedState: ConnectivityState | undefined;
  let apiFault: ApiFault | undefined;

  const connectivity: Connectivity = {
    getState: () => simulatedState ?? adapters.connectivity.getState(),
    subscribe(listener) {
      const notify = () => listener(connectivity.getState());
      const unsubscribe = adapters.connectivity.subscribe(notify);
      connectivityEvents.addEventListener('change', notify);
      return () => {
        unsubscribe();
        connectivityEvents.removeEventListener('change', notify);
      };
    },
  };

  async function applyFault(
    { url, signal }: { url: string; signal: AbortSignal },
    send: () => Promise<Response>,
  ): Promise<Response> {
    const isAffected = new URL(url).pathname.startsWith(apiFault?.path ?? '/');
    const mode = isAffected ? apiFault?.mode : undefined;
    if (simulatedState === OFFLINE_STATE || mode === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    if (mode === 'failing') {
      return Response.json({ status: 500, code: 'internal_error' }, { status: 500 });
    }
    return mode === 'stalled' ? waitForAbort(signal) : send();
  }

  const http: Adapters['http'] = {
    apiBaseUrl: adapters.http.apiBaseUrl,
    fetch: (request) => applyFault(request, () => adapters.http.fetch(request)),
    uploadPhoto: (request) => applyFault(request, () => adapters.http.uploadPhoto(request)),
    downloadFile: (request) => applyFault(request, () => adapters.http.downloadFile(request)),
  };

  function simulateState(state: ConnectivityState | undefined) {
    simulatedState = state;
    connectivityEvents.dispatchEvent(new Event('change'));
  }

  window.deviceControls = {
    setOnline: (isOnline) => simulateState(isOnline ? undefined : OFFLINE_STATE),
    switchToMobileData: () => simulateState(MOBILE_DATA_STATE),
    setApiFault(fault) {
      apiFault = fault;
    },
  };

  return { ...adapters, connectivity, http };
}
