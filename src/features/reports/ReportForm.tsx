import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { createTextSchema } from '~/components/forms/textSchema';
import { BottomBar } from '~/components/layout/BottomBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useFormExit } from '~/hooks/useFormExit';

const LIMITS = fieldLimits.ReportInput;

type ReportText = Pick<Schemas['Report'], 'title' | 'notes'>;

type Props = {
  defaultValues: ReportText;
  submitLabel: string;
  request: Pick<UseMutationResult<Schemas['Report']>, 'data' | 'error' | 'isPending'>;
  onSubmit: (values: ReportText) => void;
  /** Runs once the report is saved and leaving no longer asks for confirmation. */
  onSaved: (report: Schemas['Report']) => void;
  children?: ReactNode;
};

export function ReportForm({
  defaultValues,
  submitLabel,
  request,
  onSubmit,
  onSaved,
  children,
}: Props) {
  const { t } = useTranslation();
  const schema = z.object({
    title: createTextSchema(t, LIMITS.title).min(
      LIMITS.title.minLength,
      t('reports.titleRequired'),
    ),
    notes: createTextSchema(t, LIMITS.notes),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      ...defaultValues,
      title: defaultValues.title.slice(0, LIMITS.title.maxLength),
    },
    resolver: zodResolver(schema),
  });

  const savedReport = request.data;
  useFormExit({
    hasUnsavedChanges: formState.isDirty,
    isSaved: savedReport !== undefined,
    onSaved: () => savedReport && onSaved(savedReport),
  });

  return (
    <>
      <ScrollContent>
        <Section>
          <ControlledTextField
            control={control}
            name="title"
            label={t('reports.titleLabel')}
            maxLength={LIMITS.title.maxLength}
          />
          <ControlledTextField
            control={control}
            name="notes"
            label={t('reports.notes')}
            maxLength={LIMITS.notes.maxLength}
            multiline
          />
        </Section>
        {children}
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={request.error} />
        <Button
          label={submitLabel}
          isLoading={request.isPending}
          onPress={handleSubmit((values) => onSubmit(values))}
        />
      </BottomBar>
    </>
  );
}
