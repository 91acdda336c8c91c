import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { SearchField } from '~/components/forms/SearchField';
import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { IconButton } from '~/components/IconButton';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { MAX_SEARCH_LENGTH } from '~/features/library/list/articleFilter';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { EditableArticles } from './articles/EditableArticles';
import { CuratorGate } from './CuratorGate';
import { EditableSpecies } from './species/EditableSpecies';
import { EditableZones } from './zones/EditableZones';

const SECTION_NAMES = ['articles', 'zones', 'species'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

const SECTIONS = {
  articles: { ItemList: EditableArticles, editorRoute: 'ArticleEditor' },
  zones: { ItemList: EditableZones, editorRoute: 'ZoneEditor' },
  species: { ItemList: EditableSpecies, editorRoute: 'SpeciesEditor' },
} as const;

export function ContentEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const [sectionName, setSectionName] = useState<SectionName>('articles');
  const [text, setText] = useState('');
  const { ItemList, editorRoute } = SECTIONS[sectionName];
  const addAction = {
    icon: 'add',
    label: t(`curation.${sectionName}.add`),
    onPress: () => navigation.navigate(editorRoute),
  } as const;

  function changeSection(name: SectionName) {
    setSectionName(name);
    setText('');
  }

  return (
    <CuratorGate title={t('curation.title')}>
      <Screen title={t('curation.title')}>
        <View className="border-b border-outline bg-surface px-4 py-3">
          <SegmentedControl
            value={sectionName}
            onChange={changeSection}
            choices={SECTION_NAMES.map((value) => ({ value, label: t(`curation.${value}.title`) }))}
          />
        </View>
        <View className="flex-1">
          <ItemList searchText={text.trim()} addAction={addAction} />
        </View>
        <BottomBar className="flex-row items-center gap-2 px-3 py-2">
          <View className="flex-1">
            <SearchField
              value={text}
              maxLength={MAX_SEARCH_LENGTH}
              placeholder={t('common.search')}
              onChangeText={setText}
            />
          </View>
          {isNarrow ? (
            <IconButton variant="outline" tone="brand" {...addAction} />
          ) : (
            <Button isCompact className="max-w-[50%]" {...addAction} />
          )}
        </BottomBar>
      </Screen>
    </CuratorGate>
  );
}
