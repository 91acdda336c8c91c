import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/Notice';
import { OpenSettingsButton } from '~/components/OpenSettingsButton';
import type { TaxonGroup } from '~/lib/taxonGroups';

import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './PhotoTiles';
import { useObservationField } from './useObservationField';
import { MAX_PHOTO_COUNT, type PhotoPicking, type PhotoProblem } from './usePhotoPicking';

type Props = { picking: PhotoPicking; group: TaxonGroup | undefined };

export function PhotosSection({ picking, group }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useObservationField('photos').value;
  const tileCount = photos.length + picking.pendingCount;

  return (
    <View className="gap-3 bg-surface p-4">
      {tileCount > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.path ?? photo.key}
              photo={photo}
              group={group}
              label={t('observations.photos.photo', { number: index + 1, total: photos.length })}
              removeLabel={t('observations.photos.remove', { number: index + 1 })}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              onRemove={() => picking.removePhoto(index)}
            />
          ))}
          {range(picking.pendingCount).map((index) => (
            <PendingPhotoTile key={index} />
          ))}
        </View>
      )}
      {tileCount < MAX_PHOTO_COUNT && (
        <View className={clsx('flex-row gap-2', tileCount === 0 && 'min-h-[92px]')}>
          <AddPhotoTile
            icon="camera"
            label={t('observations.photos.take')}
            isCompact={tileCount > 0}
            onPress={picking.openCamera}
          />
          <AddPhotoTile
            icon="images"
            label={t('observations.photos.choose')}
            isCompact={tileCount > 0}
            onPress={picking.openLibrary}
          />
        </View>
      )}
      {picking.problem && <PhotoProblemNotice problem={picking.problem} />}
    </View>
  );
}

function PhotoProblemNotice({ problem }: { problem: PhotoProblem }) {
  const { t } = useTranslation();
  if (problem === 'storageFull')
    return <Notice tone="danger" message={t('errors.phone_storage_full')} />;
  if (problem === 'failed')
    return <Notice tone="danger" message={t('observations.photos.failed')} />;

  return (
    <Notice
      tone="warning"
      message={t(`observations.photos.${problem === 'cameraBlocked' ? 'cameraDenied' : problem}`)}
    >
      {problem !== 'cameraDenied' && <OpenSettingsButton />}
    </Notice>
  );
}
