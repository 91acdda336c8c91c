import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStatus } from '~/api/errors';
import type { Schemas } from '~/api/schemas';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Notice } from '~/components/Notice';
import { useToast } from '~/components/overlays/ToastProvider';
import { EmptyState } from '~/components/states/EmptyState';
import { ErrorState } from '~/components/states/ErrorState';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { useReportedAction } from '~/hooks/useReportedAction';

import { ArticleView } from './reading/ArticleView';
import { useArticle } from './reading/useArticle';

export function ArticleScreen({ route }: StaticScreenProps<{ articleId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useReportedAction();
  const { serverQuery, savedQuery, storeCopy, deleteCopy } = useArticle(route.params.articleId);
  const article = serverQuery.data ?? savedQuery.data;
  const isSaved = Boolean(savedQuery.data);
  const isNotFound = hasStatus(serverQuery.error, 404);

  async function toggleSaved(shownArticle: Schemas['Article']) {
    if (isSaved) {
      await deleteCopy();
      const onPress = () => runAction(() => storeCopy(shownArticle));
      showToast({
        message: t('library.removedToast'),
        action: { label: t('common.undo'), onPress },
      });
    } else {
      await storeCopy(shownArticle);
      showToast({ message: t('library.savedToast') });
    }
  }

  function renderContent() {
    if (article) {
      return (
        <View className="flex-1 bg-surface">
          <ScrollContent>
            {isNotFound && (
              <Notice tone="warning" message={t('library.goneCopy')} className="m-3" />
            )}
            <ArticleView article={article} />
          </ScrollContent>
        </View>
      );
    }
    if (!serverQuery.error || savedQuery.isPending) return <SkeletonDocument />;
    if (!isNotFound) return <ErrorState error={serverQuery.error} onRetry={serverQuery.refetch} />;
    return (
      <EmptyState
        icon="book-outline"
        tone="neutral"
        title={t('library.goneTitle')}
        action={{
          label: t('library.browse'),
          onPress: () => navigation.navigate('Library', undefined, { pop: true }),
        }}
      />
    );
  }

  const bookmarkButton = article && (
    <IconButton
      variant="filled"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      tone={isSaved ? 'brand' : 'secondary'}
      label={t(isSaved ? 'library.unsave' : 'library.save')}
      onPress={() => runAction(() => toggleSaved(article))}
    />
  );

  return (
    <Screen title={t('library.title')} actions={bookmarkButton}>
      {renderContent()}
    </Screen>
  );
}
