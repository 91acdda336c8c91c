import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

import { createDraftWriter } from './createDraftWriter';
import type { FormStart } from './useFormStart';

interface FormDraftOptions<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>;
  start: FormStart<Values>;
  /** A form without the user's input leaves no draft. */
  hasUserInput(values: Values, initialValues: Values): boolean;
  /** The photo files that the clean-up must keep for this draft. */
  listPhotoPaths?(values: Values): string[];
}

export interface FormDraft {
  flush(): Promise<void>;
  /** Deletes the draft and stops saving it. */
  discard(): Promise<void>;
}

/** Keeps the form's values in SQLite, so that they survive leaving the screen and a process kill. */
export function useFormDraft<Values extends FieldValues>(
  options: FormDraftOptions<Values>,
): FormDraft {
  const { form, start, hasUserInput, listPhotoPaths } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, appState } = useAdapters();
  const { drafts } = useServices();
  const showToast = useToast();
  const runAction = useReportedAction();

  const needsDraft = () => hasUserInput(form.getValues(), start.initialValues);

  function writeDraft() {
    if (!needsDraft()) return drafts.delete(start.draftKey);
    const values = form.getValues();
    return drafts.save(start.draftKey, values, listPhotoPaths?.(values));
  }

  const [writer] = useState(() => createDraftWriter(clock, () => runAction(writeDraft)));

  const handleLeave = useEffectEvent(() => {
    if (!writer.isClosed() && needsDraft())
      showToast({ message: t('observations.form.draftKept') });
    void writer.flush();
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: writer.schedule }),
    [form, writer],
  );
  useEffect(() => appState.subscribe(writer.flush), [appState, writer]);
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return {
    flush: writer.flush,
    discard() {
      writer.close();
      return drafts.delete(start.draftKey);
    },
  };
}
