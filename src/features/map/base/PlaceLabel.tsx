import { View } from 'react-native';

import { Text } from '~/components/Text';

import { CITY_DOT_RADIUS, MAX_LABEL_WIDTH, type PlacedLabel } from './placeLabels';
import { useMapColors } from './useMapColors';

export function PlaceLabel({ label: { kind, text, anchor } }: { label: PlacedLabel }) {
  const colors = useMapColors();
  const isSea = kind === 'sea';
  const textColors: Partial<Record<string, string>> = {
    sea: colors.seaLabel,
    city: colors.cityLabel,
    zone: colors.zoneLabel,
    annotation: colors.annotation,
  };
  const name = (
    <Text
      variant="caption"
      weight={kind === 'city' || kind === 'annotation' ? 'semibold' : 'regular'}
      isItalic={isSea || kind === 'zone'}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        color: textColors[kind] ?? colors.stateLabel,
        maxWidth: MAX_LABEL_WIDTH,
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
