import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fieldLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { TextField } from '~/components/forms/TextField';
import { IconButton } from '~/components/IconButton';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { RestoredDraftNotice } from '~/features/drafts/RestoredDraftNotice';
import { useFormDraft } from '~/features/drafts/useFormDraft';
import type { FormStart } from '~/features/drafts/useFormStart';
import { ArticleView } from '~/features/library/reading/ArticleView';

import { ArticleDetailFields } from './ArticleDetailFields';
import { createArticleSchema, hasUserInput, type ArticleValues } from './articleValues';
import { FormattingToolbar } from './FormattingToolbar';
import { useArticleActions } from './useArticleActions';
import { useBodyEditor } from './useBodyEditor';

const BODY_STYLE = { minHeight: 220 };

type Props = {
  title: string;
  start: FormStart<ArticleValues>;
  isNew: boolean;
  onRestart: () => void;
};

export function ArticleForm({ title, start, isNew, onRestart }: Props) {
  const { t } = useTranslation();
  const storedValues = start.initialValues;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const form = useForm({
    resolver: zodResolver(createArticleSchema(t)),
    defaultValues: start.draftValues ?? storedValues,
  });
  const draft = useFormDraft({ form, start, hasUserInput });
  const body = useBodyEditor(form);
  const onInvalid = () => setIsPreviewing(false);
  const actions = useArticleActions({ form, draft, storedValues, onInvalid });

  function togglePreview() {
    Keyboard.dismiss();
    setIsPreviewing(!isPreviewing);
  }

  const headerActions = (
    <>
      {!isNew && (
        <IconButton
          variant="filled"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={actions.deleteArticle}
        />
      )}
      <IconButton
        variant="filled"
        icon={isPreviewing ? 'create-outline' : 'eye-outline'}
        label={t(isPreviewing ? 'common.edit' : 'curation.articles.preview')}
        onPress={togglePreview}
      />
    </>
  );

  function renderPreview() {
    const values = form.getValues();
    const isUnreviewed = values.isUnreviewed && !values.isReviewed;
    return (
      <ScrollContent key="preview">
        <ArticleView article={{ ...values, isUnreviewed }} />
      </ScrollContent>
    );
  }

  const renderFields = () => (
    <ScrollContent>
      {start.draftValues && <RestoredDraftNotice draft={draft} onRestart={onRestart} />}
      <View className="gap-4 p-4">
        <ArticleDetailFields control={form.control} />
        <TextField
          {...body.inputProps}
          multiline
          scrollEnabled={false}
          label={t('curation.articles.body')}
          error={body.error}
          maxLength={fieldLimits.ArticleInput.bodyRich.maxLength}
          style={BODY_STYLE}
        />
      </View>
    </ScrollContent>
  );

  return (
    <Screen title={isPreviewing ? t('curation.articles.preview') : title} actions={headerActions}>
      <View className="flex-1 bg-surface">{isPreviewing ? renderPreview() : renderFields()}</View>
      <BottomBar className="px-4 py-1">
        {!isPreviewing && <FormattingToolbar onFormat={body.formatSelection} />}
        {!isKeyboardOpen && (
          <View className="gap-2 pb-2 pt-1.5">
            <ErrorNotice error={actions.error} />
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="outline"
                label={t(
                  `curation.articles.${storedValues.isPublished ? 'unpublish' : 'saveDraft'}`,
                )}
                isDisabled={actions.isPending}
                onPress={actions.saveAsDraft}
                className="grow"
              />
              <Button
                label={t(storedValues.isPublished ? 'common.save' : 'curation.articles.publish')}
                isLoading={actions.isPending}
                onPress={actions.publishArticle}
                className="grow"
              />
            </View>
          </View>
        )}
      </BottomBar>
    </Screen>
  );
}
