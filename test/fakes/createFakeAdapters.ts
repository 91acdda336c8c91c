import type { Adapters } from '~/adapters/types';

import { createFakeCamera } from './createFakeCamera';
import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeMap } from './createFakeMap';
import { createHeadlessFakeAdapters, type FakeAdapterOptions } from './createHeadlessFakeAdapters';

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;

/** One phone: online, in English, with a GPS fix and the location and camera permissions. */
export async function createFakeAdapters(options: FakeAdapterOptions = {}) {
  const headlessAdapters = await createHeadlessFakeAdapters(options);
  const adapters = {
    ...headlessAdapters,
    camera: createFakeCamera(headlessAdapters.photos),
    dateTimePicker: createFakeDateTimePicker(),
    map: createFakeMap(),
  };
  return adapters satisfies Adapters;
}
