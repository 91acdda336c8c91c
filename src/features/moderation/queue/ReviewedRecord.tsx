import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useRecordNavigation } from '~/features/records/useRecordNavigation';
import { usePhotoSource } from '~/services/usePhotoSource';

import type { RecordOverview } from './useRecordOverview';

const PHOTO_HEIGHT = 148;
const THUMBNAIL_SIZE = 48;

function PhotoTile({ record, index }: { record: RecordOverview; index: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, group } = record;
  const source = usePhotoSource(photos[index], photos.length === 1 ? 'full' : 'thumbnail');
  return (
    <Pressable
      role="button"
      aria-label={t('observations.photos.photo', { number: index + 1, total: photos.length })}
      className="flex-1 active:opacity-70"
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
    >
      <TaxonThumbnail group={group} source={source} style={{ height: PHOTO_HEIGHT }} />
    </Pressable>
  );
}

type Props = { record: RecordOverview; hasDetailScreen: boolean };

export function ReviewedRecord({ record, hasDetailScreen }: Props) {
  const { t } = useTranslation();
  const { openDetail } = useRecordNavigation();
  const { photos, icon, facts } = record;

  return (
    <>
      <View className="flex-row gap-0.5">
        {photos.map(({ key }, index) => (
          <PhotoTile key={key} record={record} index={index} />
        ))}
      </View>
      <Pressable
        role="button"
        disabled={!hasDetailScreen}
        className="gap-2 p-3 active:bg-inset"
        onPress={() => openDetail(record)}
      >
        <View className="flex-row items-center gap-3">
          {icon && <IconTile icon={icon} tone="info" size={THUMBNAIL_SIZE} />}
          {!icon && photos.length === 0 && (
            <TaxonThumbnail group={record.group} size={THUMBNAIL_SIZE} />
          )}
          <View className="flex-1">
            <Text variant="heading">{record.title}</Text>
            {facts.length > 0 && (
              <Text variant="small" tone="muted">
                {facts.join(' · ')}
              </Text>
            )}
          </View>
          {hasDetailScreen && <Icon name="chevron-forward" size={18} tone="muted" />}
        </View>
        {(record.isObscured || record.isSample) && (
          <View className="flex-row flex-wrap gap-2">
            {record.isObscured && (
              <Badge icon="eye-off-outline" tone="info" label={t('observations.obscured.short')} />
            )}
            {record.isSample && <Badge label={t('common.sample')} />}
          </View>
        )}
        {record.texts.map((text, index) => (
          <Text key={index} variant="small" tone="secondary" numberOfLines={4}>
            {text}
          </Text>
        ))}
      </Pressable>
    </>
  );
}
