import { useWindowDimensions } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';

/** The screen width, in points at 100% text, below which side-by-side text no longer fits. */
const MIN_WIDE_LAYOUT_WIDTH = 320;

/** True for large text on a small screen, where columns stack and decoration is left out. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  return width / (textScale * fontScale) < MIN_WIDE_LAYOUT_WIDTH;
}
