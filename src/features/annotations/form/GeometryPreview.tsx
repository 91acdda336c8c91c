import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Text } from '~/components/Text';

import { AnnotationMap } from '../AnnotationMap';
import type { DrawnGeometry } from '../drawing/drawing';
import { useGeometrySummary } from '../useGeometrySummary';

export function GeometryPreview({
  geometry,
  onEdit,
}: {
  geometry: DrawnGeometry;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const summary = useGeometrySummary(geometry);

  return (
    <View className="border-b border-divider bg-surface">
      <AnnotationMap
        accessibilityLabel={t('observations.detail.openMap')}
        height={168}
        geometry={geometry}
        onPress={onEdit}
      />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View accessible className="flex-1">
          <Text variant="small" weight="semibold">
            {t(`annotations.shape.${geometry.type}`)}
          </Text>
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        </View>
        <Button
          isCompact
          variant="outline"
          icon="create-outline"
          label={t('annotations.editShape')}
          onPress={onEdit}
          className="max-w-[55%]"
        />
      </View>
    </View>
  );
}
