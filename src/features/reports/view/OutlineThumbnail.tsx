import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Schemas } from '~/api/schemas';
import { useTheme } from '~/theme/ThemeProvider';

import { projectOutline } from '../document/projectOutline';

export function OutlineThumbnail({
  outline,
  size,
}: {
  outline: Schemas['MultiPolygon'];
  size: number;
}) {
  const { colors } = useTheme();
  const { path } = useMemo(
    () => projectOutline(outline, { width: size, height: size }, size / 8),
    [outline, size],
  );
  return (
    <View aria-hidden className="self-start rounded-xl bg-brand-soft">
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill={colors.brand}
          fillOpacity={0.25}
          fillRule="evenodd"
          stroke={colors.brand}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
