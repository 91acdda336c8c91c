import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Text } from '~/components/Text';
import { ArticleCover } from '~/features/library/ArticleCover';
import { useFormat } from '~/hooks/useFormat';
import { LANGUAGE_NAMES } from '~/lib/languages';
import { useServices } from '~/services/useServices';

import { EditableList, type EditableListProps } from '../EditableList';

const COVER_STYLE = { width: 56, height: 56, borderRadius: 12 };

export function EditableArticles(props: EditableListProps) {
  const { api } = useServices();
  return (
    <EditableList
      {...props}
      queryName="editable-articles"
      fetchPage={(query, signal) =>
        api.request((client) => client.GET('/editable-articles', { params: { query } }), { signal })
      }
      renderRow={(article) => <ArticleRow article={article} />}
    />
  );
}

function ArticleRow({ article }: { article: Schemas['ArticleSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const facts = [
    t(article.kind === 'news' ? 'library.news' : 'library.guides'),
    LANGUAGE_NAMES[article.lang].nativeName,
    formatDate(article.updatedAt),
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ArticleEditor', { articleId: article.id })}
      className="flex-row gap-3 border-b border-divider bg-surface px-4 py-3 active:bg-inset"
    >
      <ArticleCover article={article} style={COVER_STYLE} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {article.title}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {article.isPublished ? (
            <Badge tone="success" label={t('curation.articles.published')} />
          ) : (
            <Badge tone="warning" label={t('curation.articles.draft')} />
          )}
          {article.isUnreviewed && <Badge label={t('curation.articles.unreviewed')} />}
        </View>
      </View>
    </Pressable>
  );
}
