import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/Text';

interface DetailHeadingProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  isItalic?: boolean;
}

export function DetailHeading({ picture, title, subtitle, isItalic }: DetailHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      {picture}
      <View className="flex-1 pr-8">
        <Text role="heading" variant="heading" isItalic={isItalic}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
