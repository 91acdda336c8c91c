import Svg, { Circle, Path } from 'react-native-svg';

import { useMapColors } from './base/useMapColors';

/** Its tip is at the bottom centre of a 44-point touch target. */
export function MapPin() {
  const colors = useMapColors();
  return (
    <Svg width={44} height={44} viewBox="0 0 44 44">
      <Path
        d="M22 43C19 36 9 28.5 9 19a13 13 0 0 1 26 0c0 9.5-10 17-13 24Z"
        fill={colors.pin}
        stroke={colors.markerOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={19} r={4.5} fill={colors.markerOutline} />
    </Svg>
  );
}
