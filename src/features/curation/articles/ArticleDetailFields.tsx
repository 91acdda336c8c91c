import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues, fieldLimits } from '~/api/generated/limits';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { Icon } from '~/components/Icon';
import { Card } from '~/components/layout/Card';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { TOPIC_ICONS } from '~/features/library/topics';
import { LANGUAGE_NAMES, LANGUAGES } from '~/lib/languages';

import type { ArticleValues } from './articleValues';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value].nativeName,
}));

export function ArticleDetailFields({ control }: { control: Control<ArticleValues> }) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: topic } = useController({ control, name: 'topic' });
  const { field: lang } = useController({ control, name: 'lang' });
  const { field: isReviewed } = useController({ control, name: 'isReviewed' });
  const isUnreviewed = useWatch({ control, name: 'isUnreviewed' });

  const topicChoices = enumValues.ArticleTopic.map((value) => ({
    value,
    label: t(`library.topics.${value}`),
    leading: <Icon name={TOPIC_ICONS[value]} tone="brand" />,
  }));

  return (
    <>
      <SegmentedControl
        value={kind.value}
        onChange={kind.onChange}
        choices={[
          { value: 'resource', label: t('library.guides') },
          { value: 'news', label: t('library.news') },
        ]}
      />
      <View className="flex-row flex-wrap gap-3">
        <ChoiceField
          label={t('curation.articles.topic')}
          choices={topicChoices}
          value={topic.value}
          onChange={topic.onChange}
          className="grow-[2]"
        />
        <ChoiceField
          label={t('library.language')}
          choices={LANGUAGE_CHOICES}
          value={lang.value}
          onChange={lang.onChange}
          className="grow"
        />
      </View>
      {isUnreviewed && (
        <Card>
          <SwitchRow
            label={t('curation.articles.reviewed')}
            description={t('curation.articles.reviewedHint')}
            value={isReviewed.value}
            onChange={isReviewed.onChange}
          />
        </Card>
      )}
      <ControlledTextField
        control={control}
        name="title"
        label={t('curation.articles.headline')}
        maxLength={fieldLimits.ArticleInput.title.maxLength}
      />
    </>
  );
}
