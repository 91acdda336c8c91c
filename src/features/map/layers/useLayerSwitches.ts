import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAdapters } from '~/hooks/useAdapters';

const LAYER_STORAGE_KEY = 'map-layers';

export const LAYER_NAMES = [
  'observations',
  'range',
  'habitats',
  'zones',
  'obis',
  'annotations',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];
export type LayerSwitches = Record<LayerName, boolean>;

const DEFAULT_SWITCHES: LayerSwitches = {
  observations: true,
  range: true,
  habitats: false,
  zones: true,
  obis: false,
  annotations: true,
};

/** Which layers are on. The choice is kept between launches. */
export function useLayerSwitches(): [LayerSwitches, (changes: Partial<LayerSwitches>) => void] {
  const { keyValueStorage } = useAdapters();
  const [store] = useState(() =>
    createStore<LayerSwitches>()(
      persist(() => DEFAULT_SWITCHES, {
        name: LAYER_STORAGE_KEY,
        storage: createJSONStorage(() => keyValueStorage),
      }),
    ),
  );
  return [useStore(store), (changes) => void store.setState(changes)];
}
