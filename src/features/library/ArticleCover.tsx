import { str as computeCrc32 } from 'crc-32';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Schemas } from '~/api/schemas';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { TAXON_COLORS } from '~/theme/taxonColors';
import { useTheme } from '~/theme/ThemeProvider';

import silhouettes from '../../../assets/silhouettes/silhouettes.json';

/** Each topic borrows a group's colour, and shows one of its subjects. */
const TOPIC_SCENES: Record<Schemas['ArticleTopic'], { hue: TaxonGroup; subjects: TaxonGroup[] }> = {
  recording: { hue: 'amphibians', subjects: ['odonates', 'butterflies', 'plants', 'birds'] },
  data_rights: { hue: 'fishes', subjects: ['mammals', 'reptiles'] },
  local_knowledge: { hue: 'arachnids', subjects: ['plants', 'fungi'] },
  wildlife: { hue: 'mammals', subjects: ['birds', 'mammals', 'reptiles'] },
  forests: { hue: 'plants', subjects: ['plants', 'fungi', 'birds'] },
  wetlands: { hue: 'birds', subjects: ['birds', 'fishes', 'odonates'] },
  invasive_species: { hue: 'butterflies', subjects: ['plants'] },
  policy: { hue: 'insects', subjects: ['butterflies', 'plants'] },
};

const FAR_HILLS = 'M0 96C30 66 62 62 96 84S150 104 190 82 268 50 300 74 340 92 360 84V160H0Z';
const NEAR_HILLS = 'M0 124C50 104 96 112 140 122S250 128 290 114 340 108 360 114V160H0Z';
const GROUND = 'M0 146C70 132 130 128 190 130S310 140 360 148V160H0Z';
const TREE = 'M-1.5 0V-13C-16-12-19-26-11-31C-12-45 12-45 11-31C19-26 16-12 1.5-13V0Z';
const BIRDS = 'M44 40q6-6 11 1q5-7 11-1M74 28q4-4 8 1q4-5 8-1';

const TREE_TRANSFORMS = [
  'translate(34 136) scale(1.25)',
  'translate(68 131) scale(0.8)',
  'translate(288 135) scale(0.7)',
  'translate(322 141) scale(1.1)',
];

type Props = { article: Pick<Schemas['Article'], 'id' | 'topic'>; style: ViewStyle };

/** A drawn landscape. Its subject is in the middle, so that it can be cropped to any shape. */
export function ArticleCover({ article, style }: Props) {
  const { scheme, colors } = useTheme();
  const { hue, subjects } = TOPIC_SCENES[article.topic];
  const color = TAXON_COLORS[hue][scheme];
  const variant = Math.abs(computeCrc32(article.id));
  const subject = subjects[variant % subjects.length] ?? hue;
  const isMirrored = variant % 5 < 2;

  return (
    <View aria-hidden style={[{ overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <G fill={color} transform={isMirrored ? 'translate(360 0) scale(-1 1)' : undefined}>
          <Rect width={360} height={160} opacity={0.1} />
          <Circle cx={292} cy={38} r={17} opacity={0.2} />
          <Path d={BIRDS} fill="none" stroke={color} strokeWidth={1.6} opacity={0.6} />
          <Path d={FAR_HILLS} opacity={0.13} />
          <Path d={NEAR_HILLS} opacity={0.18} />
          {TREE_TRANSFORMS.map((transform) => (
            <Path key={transform} d={TREE} transform={transform} opacity={0.55} />
          ))}
          <Path d={GROUND} opacity={0.3} />
          <Circle cx={180} cy={82} r={46} fill={colors.surface} opacity={0.85} />
          <Path d={silhouettes[subject]} transform="translate(148 50)" fillRule="evenodd" />
        </G>
      </Svg>
    </View>
  );
}
