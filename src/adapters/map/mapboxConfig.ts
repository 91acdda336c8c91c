import Mapbox from '@rnmapbox/maps';

import type { MapStyleUrls } from './types';

export interface MapboxConfig {
  accessToken?: string;
  lightStyleUrl?: string;
  darkStyleUrl?: string;
}

/** The map and the offline packs both take their style from here, so a pack always matches. */
export function getStyleUrls(config: MapboxConfig): MapStyleUrls | null {
  if (!config.accessToken || !config.lightStyleUrl) return null;
  return { light: config.lightStyleUrl, dark: config.darkStyleUrl || config.lightStyleUrl };
}

/** Android throws when anything constructs a map before the token is set, so callers await this. */
export async function setAccessToken({ accessToken }: MapboxConfig): Promise<boolean> {
  if (!accessToken) return false;
  await Mapbox.setAccessToken(accessToken);
  return true;
}
