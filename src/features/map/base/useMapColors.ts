import { MAP_COLORS, type MapColors } from '~/theme/mapColors';
import { useTheme } from '~/theme/ThemeProvider';

export function useMapColors(): MapColors {
  return MAP_COLORS[useTheme().scheme];
}
