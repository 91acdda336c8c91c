import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/theme/ThemeProvider';

const LINES = 'M11 7h10M11 17h10';
const DIGITS = 'M3.5 5.2 5.5 4v6M3.5 15.2c.4-1.7 3.5-1.6 3.5.4 0 1.4-2 2.4-3.5 4.4H7';

/** Ionicons has no numbered list. */
export function NumberedListIcon() {
  const { colors } = useTheme();
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      <Path
        d={LINES + DIGITS}
        fill="none"
        stroke={colors.secondary}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
