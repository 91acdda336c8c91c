import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';
import { SearchField } from '~/components/forms/SearchField';
import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { useLanguage } from '~/hooks/useLanguage';

import { getDefaultLanguages, MAX_SEARCH_LENGTH, type ArticleFilter } from './list/articleFilter';
import { LanguageChip } from './list/LanguageChip';
import { PublishedArticles } from './list/PublishedArticles';
import { SavedArticles } from './list/SavedArticles';

type LibrarySection = Schemas['ArticleKind'] | 'saved';

export function LibraryScreen() {
  const { t } = useTranslation();
  const defaultLanguages = getDefaultLanguages(useLanguage());
  const defaultFilter: ArticleFilter = { text: '', topic: null, languages: defaultLanguages };
  const [section, setSection] = useState<LibrarySection>('resource');
  const [chosenFilter, setFilter] = useState<ArticleFilter>();
  const filter = chosenFilter ?? defaultFilter;

  const clearFilter = () => setFilter(undefined);
  const excludesDefaultLanguages =
    filter.languages.length > 0 && filter.languages.join() !== defaultLanguages.join();

  return (
    <Screen title={t('library.title')}>
      <View className="border-b border-outline bg-surface pb-1">
        <View className="px-4 pb-1 pt-3">
          <SegmentedControl<LibrarySection>
            value={section}
            onChange={setSection}
            choices={[
              { value: 'resource', label: t('library.guides') },
              { value: 'news', label: t('library.news') },
              { value: 'saved', label: t('library.saved') },
            ]}
          />
        </View>
        <ChipRow>
          {section !== 'saved' && (
            <LanguageChip
              languages={filter.languages}
              onChange={(languages) => setFilter({ ...filter, languages })}
            />
          )}
          {enumValues.ArticleTopic.map((topic) => (
            <Chip
              key={topic}
              label={t(`library.topics.${topic}`)}
              isSelected={topic === filter.topic}
              onPress={() => setFilter({ ...filter, topic: topic === filter.topic ? null : topic })}
            />
          ))}
        </ChipRow>
      </View>
      <View className="flex-1">
        {section === 'saved' ? (
          <SavedArticles
            filter={filter}
            onClearFilter={clearFilter}
            onBrowse={() => setSection('resource')}
          />
        ) : (
          <PublishedArticles
            // Only typing keeps the previous results on screen.
            key={[section, filter.topic, ...filter.languages].join()}
            kind={section}
            filter={filter}
            isFiltered={filter.text !== '' || filter.topic !== null || excludesDefaultLanguages}
            onClearFilter={clearFilter}
          />
        )}
      </View>
      <BottomBar className="px-3 py-2">
        <SearchField
          value={filter.text}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('library.searchPlaceholder')}
          onChangeText={(text) => setFilter({ ...filter, text })}
        />
      </BottomBar>
    </Screen>
  );
}
