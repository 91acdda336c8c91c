import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

type Props = {
  text: string;
  /** Null when the server withholds it, as it does for an obscured record. */
  communityName: string | null;
};

/** Local knowledge that a community has agreed to show, with its credit. */
export function LocalKnowledgeQuote({ text, communityName }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-xl border-l-4 border-brand bg-warm p-3">
      <Text selectable>{text}</Text>
      <Text variant="caption" tone="secondary">
        {communityName === null
          ? t('common.unnamedCommunityCredit')
          : t('common.communityCredit', { community: communityName })}
      </Text>
    </View>
  );
}
