import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { TaxonGroup } from '~/lib/taxonGroups';
import { TAXON_COLORS } from '~/theme/taxonColors';
import { useTheme } from '~/theme/ThemeProvider';

import { TaxonSilhouette } from './TaxonSilhouette';

/** 14% opacity, as the alpha digits of a hexadecimal colour. */
const TINT_ALPHA = '24';

type Props = {
  group: TaxonGroup | null | undefined;
  source?: ImageSource | null;
  /** The side of a rounded square. For any other shape, pass `style`. */
  size?: number;
  style?: ViewStyle;
};

/** A photo over its group's silhouette, so a missing, loading or offline photo is never blank. */
export function TaxonThumbnail({ group, source, size = 56, style }: Props) {
  const { scheme } = useTheme();
  const knownGroup = group ?? 'unknown';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={[
        { backgroundColor: TAXON_COLORS[knownGroup][scheme] + TINT_ALPHA },
        style ?? { width: size, height: size, borderRadius: size * 0.2 },
      ]}
    >
      <TaxonSilhouette group={knownGroup} size="58%" />
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
