import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/Badge';
import { RedListBadge } from '~/components/RedListBadge';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import { useFormat } from '~/hooks/useFormat';
import { usePhotoSource } from '~/services/usePhotoSource';

import type { RecordSummary } from './recordSummary';

/** A record's photo, names, date and count: a list row, or with `isLarge` the top of its sheet. */
export function RecordHeading({
  record,
  isLarge = false,
}: {
  record: RecordSummary;
  isLarge?: boolean;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { species } = record;
  const name = useSpeciesName(species) ?? record.freeTextName ?? t('common.groups.unknown');
  const source = usePhotoSource(record.photo, 'thumbnail');

  return (
    <View className="flex-row items-center gap-3">
      <TaxonThumbnail group={record.group} source={source} size={isLarge ? 104 : 56} />
      <View className="flex-1 items-start">
        <Text
          variant={isLarge ? 'heading' : 'body'}
          weight="semibold"
          numberOfLines={2}
          className={isLarge ? 'pr-8' : undefined}
        >
          {name}
        </Text>
        {isLarge && species && species.scientificName !== name && (
          <Text variant="small" tone="secondary" isItalic>
            {species.scientificName}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {`${formatDate(record.day)} · ${t('map.individualCount', { count: record.count })}`}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {isLarge && species && <RedListBadge status={species.status} isSpelledOut />}
          {record.isUnsent && <Badge tone="warning" icon="time-outline" label={t('map.unsent')} />}
        </View>
      </View>
      {!isLarge && species && species.status !== 'NE' && <RedListBadge status={species.status} />}
    </View>
  );
}
