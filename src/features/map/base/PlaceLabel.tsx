import { View } from 'react-native';

import { Text } from '~/components/Text';

import { CITY_DOT_RADIUS, type PlacedLabel } from './placeLabels';
import { useMapColors } from './useMapColors';

export function PlaceLabel({ label: { kind, text, anchor } }: { label: PlacedLabel }) {
  const colors = useMapColors();
  const isSea = kind === 'sea';
  const regionColor = isSea ? colors.seaLabel : colors.stateLabel;
  const name = (
    <Text
      variant="caption"
      weight={kind === 'city' ? 'semibold' : 'regular'}
      isItalic={isSea}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        color: kind === 'city' ? colors.cityLabel : regionColor,
        textShadowColor: isSea ? colors.sea : colors.indiaLand,
        textShadowRadius: 3,
      }}
    >
      {text}
    </Text>
  );
  if (kind !== 'city') return name;

  return (
    <View
      className="items-center gap-1"
      style={{ flexDirection: anchor === 'left' ? 'row' : 'row-reverse' }}
    >
      <View
        className="rounded-full"
        style={{
          width: 2 * CITY_DOT_RADIUS,
          height: 2 * CITY_DOT_RADIUS,
          borderWidth: 1.5,
          borderColor: colors.cityLabel,
          backgroundColor: colors.indiaLand,
        }}
      />
      {name}
    </View>
  );
}
