import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { RedListBadge } from '~/components/RedListBadge';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { useOpenMap } from '~/features/map/useOpenMap';
import { toBounds } from '~/lib/geoJson';
import { usePhotoSource } from '~/services/usePhotoSource';

import { useMarkRead } from './useMarkRead';
import { useTargetText, type Target } from './useTargetText';

const PICTURE_SIZE = 56;

export function NotificationCard({ notification }: { notification: Schemas['Notification'] }) {
  const { t } = useTranslation();
  const { id, read, target } = notification;
  if (target) return <TargetCard id={id} isRead={read} target={target} />;
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconTile icon="eye-off-outline" tone="neutral" size={PICTURE_SIZE} />
      <Text variant="small" tone="muted" className="flex-1">
        {t('alerts.gone')}
      </Text>
    </Card>
  );
}

function TargetCard({ id, isRead, target }: { id: string; isRead: boolean; target: Target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const { markRead } = useMarkRead();
  const { title, details } = useTargetText(target);
  const status = target.kind === 'observation' ? target.species?.status : undefined;
  const shownStatus = status === 'NE' ? undefined : status;

  function openTarget() {
    if (!isRead) markRead(id);
    switch (target.kind) {
      case 'observation':
        return navigation.navigate('ObservationDetail', { observationId: target.id });
      case 'news':
        return navigation.navigate('Article', { articleId: target.id });
      case 'import':
        return openMap({ speciesId: target.species?.id, bounds: toBounds(target.bbox) });
    }
  }

  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={openTarget}>
      <TargetPicture target={target} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight={isRead ? 'regular' : 'semibold'} numberOfLines={3} className="flex-1">
            {title}
          </Text>
          {shownStatus && <RedListBadge status={shownStatus} />}
          {!isRead && (
            <View
              role="img"
              aria-label={t('alerts.unread')}
              className="h-2.5 w-2.5 rounded-full bg-link"
            />
          )}
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="small" tone="muted">
            {detail}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function TargetPicture({ target }: { target: Target }) {
  const photoKey = target.kind === 'observation' ? target.photoKey : null;
  const source = usePhotoSource(photoKey ?? undefined, 'thumbnail');
  switch (target.kind) {
    case 'observation':
      return <TaxonThumbnail group={target.species?.group} source={source} size={PICTURE_SIZE} />;
    case 'news':
      return <IconTile icon="newspaper-outline" tone="info" size={PICTURE_SIZE} />;
    case 'import':
      return <IconTile icon="albums-outline" size={PICTURE_SIZE} />;
  }
}
