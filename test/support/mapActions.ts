import { act, fireEvent } from '@testing-library/react-native';

import type { LngLat } from '~/lib/mercator';

import type { RenderedApp } from './renderApp';
import { pressButtons } from './screenActions';

export async function moveMap(app: RenderedApp, center: LngLat, zoom: number) {
  const map = await app.findByTestId('map-view');
  await act(async () => fireEvent(map, 'cameraChange', { center, zoom }));
}

/** Starts downloading the area around `center`, about 30 km wide, through the map's tools. */
export async function startAreaDownload(app: RenderedApp, center: LngLat) {
  await moveMap(app, center, 10.5);
  await pressButtons(app, 'Map tools', 'Download this area', 'Download');
  await app.findByRole('button', { name: 'Map tools' });
}
