import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Spinner } from '~/components/Spinner';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import type { RecordPhoto } from '~/db/recordTypes';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { usePhotoSource } from '~/services/usePhotoSource';

const TILE_CLASS_NAME = 'aspect-square w-1/3 p-1';

type PhotoTileProps = {
  photo: RecordPhoto;
  group: TaxonGroup | undefined;
  label: string;
  removeLabel: string;
  onPress: () => void;
  onRemove: () => void;
};

export function PhotoTile({ photo, group, label, removeLabel, onPress, onRemove }: PhotoTileProps) {
  const source = usePhotoSource(photo, 'thumbnail');
  return (
    <View className={TILE_CLASS_NAME}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="flex-1 active:opacity-70"
      >
        <TaxonThumbnail group={group} source={source} style={{ flex: 1, borderRadius: 12 }} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={removeLabel}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-70"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={16} tone="on-scrim" />
        </View>
      </Pressable>
    </View>
  );
}

export function PendingPhotoTile() {
  return (
    <View className={TILE_CLASS_NAME}>
      <View className="flex-1 items-center justify-center rounded-xl bg-inset">
        <Spinner />
      </View>
    </View>
  );
}

type AddPhotoTileProps = { icon: IconName; label: string; isCompact: boolean; onPress: () => void };

export function AddPhotoTile({ icon, label, isCompact, onPress }: AddPhotoTileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center rounded-xl bg-brand-soft p-2 active:opacity-70',
        isCompact ? 'flex-row gap-2' : 'gap-1',
      )}
    >
      <Icon name={icon} size={isCompact ? 18 : 28} tone="brand" />
      <Text variant="small" weight="semibold" tone="brand" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
