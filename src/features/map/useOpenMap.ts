import { useNavigation } from '@react-navigation/native';

import type { Bounds } from '~/lib/mercator';

/** What the Map tab shows when it opens. Give one of these. */
export type MapFocus = {
  speciesId?: string;
  areaId?: string;
  lat?: number;
  lng?: number;
  bounds?: Bounds;
  isChoosingOfflineArea?: boolean;
};

/** Returns a function that closes the screens above the tabs and shows `focus` on the map. */
export function useOpenMap(): (focus: MapFocus) => void {
  const navigation = useNavigation();
  return (focus) => navigation.navigate('Tabs', { screen: 'Map', params: focus }, { pop: true });
}
