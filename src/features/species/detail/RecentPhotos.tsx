import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Section } from '~/components/layout/Section';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { formatCredit } from '~/lib/licences';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { usePhotoSource } from '~/services/usePhotoSource';

const PHOTO_SIZE = 132;

type Photo = Schemas['SpeciesPhoto'];

export function RecentPhotos({ photos, group }: { photos: Photo[]; group: TaxonGroup }) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <Section title={t('species.photos')}>
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item }) => <PhotoTile photo={item} group={group} />}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      />
    </Section>
  );
}

function PhotoTile({ photo, group }: { photo: Photo; group: TaxonGroup }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const source = usePhotoSource(photo.key, 'thumbnail');
  const date = formatDate(photo.observedOn);
  return (
    <Pressable
      role="button"
      accessibilityHint={t('species.photoLabel', { date })}
      onPress={() =>
        navigation.navigate('ObservationDetail', { observationId: photo.observationId })
      }
      className="active:opacity-70"
      style={{ width: PHOTO_SIZE }}
    >
      <TaxonThumbnail
        group={group}
        source={source}
        style={{ height: PHOTO_SIZE, borderRadius: 12 }}
      />
      <Text variant="caption" weight="semibold" tone="secondary" className="mt-1">
        {date}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {formatCredit(photo)}
      </Text>
    </Pressable>
  );
}
