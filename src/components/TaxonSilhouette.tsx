import Svg, { Path } from 'react-native-svg';

import type { TaxonGroup } from '~/lib/taxonGroups';
import { TAXON_COLORS } from '~/theme/taxonColors';
import { useTheme } from '~/theme/ThemeProvider';

import silhouettes from '../../assets/silhouettes/silhouettes.json';

type Props = { group: TaxonGroup | 'unknown'; size: number | `${number}%`; color?: string };

export function TaxonSilhouette({ group, size, color }: Props) {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={silhouettes[group]} fill={color ?? TAXON_COLORS[group][scheme]} fillRule="evenodd" />
    </Svg>
  );
}
