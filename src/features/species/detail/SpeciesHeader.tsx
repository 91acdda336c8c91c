import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Notice } from '~/components/Notice';
import { PhotoCaption } from '~/components/PhotoCaption';
import { RedListBadge } from '~/components/RedListBadge';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { formatCredit } from '~/lib/licences';
import { isObscuredSpecies, type Species } from '~/lib/species';
import { usePhotoSource } from '~/services/usePhotoSource';

import { useSpeciesName } from '../useSpeciesName';

const PHOTO_HEIGHT = 220;

type Props = { species: Species; photo: Schemas['SpeciesPhoto'] | undefined };

export function SpeciesHeader({ species, photo }: Props) {
  const { t } = useTranslation();
  const name = useSpeciesName(species);
  const source = usePhotoSource(photo?.key, 'full');
  const credit = photo && formatCredit(photo);
  const hasLocalName = name !== species.scientificName;

  return (
    <View className="border-b border-divider bg-surface">
      {photo && (
        <View>
          <TaxonThumbnail group={species.group} source={source} style={{ height: PHOTO_HEIGHT }} />
          {credit ? (
            <View className="absolute inset-x-3 bottom-3 items-start">
              <PhotoCaption text={t('observations.photos.credit', { credit })} />
            </View>
          ) : null}
        </View>
      )}
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {/* The silhouette shows the group. At a photo's size it would be mistaken for the species. */}
          {!photo && <TaxonThumbnail group={species.group} size={64} />}
          <View className="flex-1">
            <Text role="heading" variant="title" isItalic={!hasLocalName} selectable>
              {name}
            </Text>
            {hasLocalName && (
              <Text tone="muted" isItalic selectable>
                {species.scientificName}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <RedListBadge status={species.status} isSpelledOut />
          <Badge label={t(`common.groups.${species.group}`)} />
        </View>
        {isObscuredSpecies(species) && (
          <Notice icon="shield-checkmark-outline" message={t('species.obscuredNotice')} />
        )}
      </View>
    </View>
  );
}
