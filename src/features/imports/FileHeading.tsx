import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '~/components/IconTile';
import { Text } from '~/components/Text';

type Props = { fileName: string; detail: string; trailing?: ReactNode };

export function FileHeading({ fileName, detail, trailing }: Props) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <IconTile icon="document-text-outline" tone="info" size={56} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {fileName}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
          {trailing}
        </View>
      </View>
    </View>
  );
}
