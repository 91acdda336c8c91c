import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import type { OwnRecord } from '~/db/recordTypes';
import { CATEGORY_ICONS } from '~/features/annotations/annotationIcons';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { usePhotoSource } from '~/services/usePhotoSource';

const TILE_STYLE = { width: '100%', aspectRatio: 1.1 } as const;
const STACKED_TILE_STYLE = { width: '100%', aspectRatio: 2.2 } as const;
const TILE_ICON_SIZE = 56;

type Props = {
  record: OwnRecord;
  group: TaxonGroup | null;
  /** The side of a rounded square. Without it the picture fills the width of a grid tile. */
  size?: number;
};

export function RecordThumbnail({ record, group, size }: Props) {
  const source = usePhotoSource(record.photos[0], 'thumbnail');
  const tileStyle = useIsNarrowLayout() ? STACKED_TILE_STYLE : TILE_STYLE;
  const style = size ? { width: size, height: size, borderRadius: size * 0.2 } : tileStyle;

  if (record.kind === 'observation') {
    return <TaxonThumbnail group={group} source={source} style={style} />;
  }
  return (
    <View className="items-center justify-center bg-link-soft" style={style}>
      <Icon
        name={CATEGORY_ICONS[record.category]}
        size={size ? size / 2 : TILE_ICON_SIZE}
        tone="link"
      />
    </View>
  );
}
