import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormat } from '~/hooks/useFormat';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { FLOATING_SHADOW } from '~/theme/colors';

type Props = {
  vertexCount: number;
  canUndo: boolean;
  canFinish: boolean;
  onCancel: () => void;
  onUndo: () => void;
  onDone: () => void;
};

export function DrawingToolbar({
  vertexCount,
  canUndo,
  canFinish,
  onCancel,
  onUndo,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const countText = t('annotations.drawing.vertexCount', { count: vertexCount });
  useAnnouncement(countText);
  return (
    <View
      className="flex-row items-center gap-1 rounded-[20px] border border-outline bg-surface p-2"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
      <Text variant="small" weight="semibold" className="flex-1 text-center">
        {isNarrow ? formatNumber(vertexCount) : countText}
      </Text>
      <IconButton
        icon="arrow-undo"
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        isCompact
        icon="checkmark"
        label={t('common.done')}
        isDisabled={!canFinish}
        onPress={onDone}
        className="max-w-[50%]"
      />
    </View>
  );
}
