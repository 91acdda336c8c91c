import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';

import { ArticleCover } from '../ArticleCover';
import { Markdown } from '../markdown/Markdown';
import { useArticleFacts, type ArticleFacts } from '../useArticleFacts';

const COVER_STYLE = { aspectRatio: 2.25 };

type Props = {
  article: ArticleFacts &
    Pick<Schemas['Article'], 'id' | 'topic' | 'title' | 'bodyRich' | 'isUnreviewed'>;
};

/** An article as readers see it, also in the editor's preview. */
export function ArticleView({ article }: Props) {
  const { t } = useTranslation();
  const formatFacts = useArticleFacts();
  return (
    <>
      <ArticleCover article={article} style={COVER_STYLE} />
      <View className="w-full max-w-2xl gap-5 self-center p-5">
        <View className="gap-1">
          <Text variant="small" weight="semibold" tone="brand">
            {t(`library.topics.${article.topic}`)}
          </Text>
          <Text role="heading" variant="title">
            {article.title}
          </Text>
          <Text variant="small" tone="muted">
            {formatFacts(article)}
          </Text>
        </View>
        {article.isUnreviewed && <Notice message={t('library.unreviewedNotice')} />}
        <Markdown text={article.bodyRich} />
      </View>
    </>
  );
}
