import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Icon } from '~/components/Icon';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';

import { ArticleCover } from '../ArticleCover';
import { useArticleFacts } from '../useArticleFacts';

const LEAD_COVER_STYLE = { aspectRatio: 2.5 };
const COVER_STYLE = { width: 88, height: 88, borderRadius: 12 };

type Props = { article: Schemas['ArticleSummary']; isLead: boolean; isSaved: boolean };

/** The lead card of a list has a wide cover and a summary. */
export function ArticleCard({ article, isLead, isSaved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatFacts = useArticleFacts();

  return (
    <Card onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      {isLead && <ArticleCover article={article} style={LEAD_COVER_STYLE} />}
      <View className="flex-row items-center gap-3 p-3">
        {!isLead && <ArticleCover article={article} style={COVER_STYLE} />}
        <View className="flex-1 gap-0.5">
          <Text variant="caption" weight="semibold" tone="brand">
            {t(`library.topics.${article.topic}`)}
          </Text>
          <Text variant={isLead ? 'heading' : 'body'} weight="semibold" numberOfLines={3}>
            {article.title}
          </Text>
          {isLead && (
            <Text variant="small" tone="secondary" numberOfLines={2} className="mb-1">
              {article.summary}
            </Text>
          )}
          <View className="flex-row items-center gap-2">
            <Text variant="caption" tone="muted" className="flex-1">
              {formatFacts(article)}
            </Text>
            {isSaved && (
              <View role="img" aria-label={t('library.saved')}>
                <Icon name="bookmark" size={16} tone="brand" />
              </View>
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}
