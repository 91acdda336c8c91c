import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/layout/Card';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { usePhotoSource } from '~/services/usePhotoSource';

export function UnidentifiedTile({
  observation,
  suggestionCount,
}: Schemas['UnidentifiedObservation']) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const source = usePhotoSource(observation.photoKeys[0], 'thumbnail');

  return (
    <View className="w-1/2 px-1">
      <Card
        className="grow"
        onPress={() => navigation.navigate('ObservationDetail', { observationId: observation.id })}
      >
        <TaxonThumbnail group={null} source={source} style={{ aspectRatio: 1.15 }} />
        <View className="px-2.5 py-2">
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {observation.freeTextName}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDate(observation.observedOn)}
          </Text>
        </View>
        {suggestionCount > 0 && (
          <View className="absolute left-2 right-2 top-2">
            <Badge
              tone="info"
              icon="bulb-outline"
              label={t('identification.suggestionCount', { count: suggestionCount })}
            />
          </View>
        )}
      </Card>
    </View>
  );
}
