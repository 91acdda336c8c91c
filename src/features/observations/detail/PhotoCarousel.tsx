import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import type { RecordPhoto } from '~/db/recordTypes';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { usePhotoSource } from '~/services/usePhotoSource';

import { PhotoPager, type CreditedPhoto } from '../photos/PhotoPager';

const ASPECT_RATIO = 4 / 3;
const MAX_HEIGHT = 420;
const HEIGHT_WITHOUT_PHOTOS = 148;

type Props = { photos: CreditedPhoto[]; group: TaxonGroup | undefined };

export function PhotoCarousel({ photos, group }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = Math.min(useWindowDimensions().width / ASPECT_RATIO, MAX_HEIGHT);
  if (photos.length === 0)
    return <TaxonThumbnail group={group} style={{ height: HEIGHT_WITHOUT_PHOTOS }} />;

  return (
    <PhotoPager
      height={height}
      creditLineCount={1}
      photos={photos}
      renderPhoto={(photo, index) => (
        <Pressable
          role="button"
          aria-label={t('observations.photos.photo', { number: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          className="active:opacity-90"
        >
          <ProgressivePhoto photo={photo} group={group} height={height} />
        </Pressable>
      )}
    />
  );
}

type PhotoProps = { photo: RecordPhoto; group: TaxonGroup | undefined; height: number };

/** On a weak signal the thumbnail shows long before the full photo. */
function ProgressivePhoto({ photo, group, height }: PhotoProps) {
  const thumbnailSource = usePhotoSource(photo.path ? null : photo, 'thumbnail');
  const fullSource = usePhotoSource(photo, 'full');
  return (
    <>
      <TaxonThumbnail group={group} source={thumbnailSource} style={{ height }} />
      <Image
        accessibilityLabel=""
        source={fullSource}
        transition={120}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
