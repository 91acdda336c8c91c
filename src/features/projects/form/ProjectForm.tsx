import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fieldLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { BottomBar } from '~/components/layout/BottomBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useAdapters } from '~/hooks/useAdapters';
import { useFormExit } from '~/hooks/useFormExit';
import { useScreenExit } from '~/hooks/useScreenExit';
import { getIndiaDay } from '~/lib/dates';

import type { Project } from '../projectQueries';
import { AreaField } from './AreaField';
import { createProjectSchema, getInitialValues, toProjectInput } from './projectValues';
import { TermsFields } from './TermsFields';
import { useSaveProject } from './useSaveProject';

const LIMITS = fieldLimits.ProjectInput;

export function ProjectForm({ project }: { project?: Project }) {
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const { clock } = useAdapters();
  const saving = useSaveProject(project?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProjectSchema(t)),
    defaultValues: getInitialValues(project, getIndiaDay(clock.now())),
  });

  const projectId = saving.data?.id;
  const openNewProject = () => replaceScreen('ProjectDetail', { projectId });
  useFormExit({
    hasUnsavedChanges: formState.isDirty,
    isSaved: projectId !== undefined,
    onSaved: project ? closeScreen : openNewProject,
  });

  return (
    <>
      <ScrollContent>
        <View className="gap-4 border-b border-divider bg-surface p-4">
          <ControlledTextField
            control={control}
            name="name"
            label={t('projects.form.name')}
            maxLength={LIMITS.name.maxLength}
          />
          <ControlledTextField
            multiline
            control={control}
            name="description"
            label={t('projects.form.description')}
            maxLength={LIMITS.description.maxLength}
          />
          <AreaField control={control} />
        </View>
        <TermsFields control={control} />
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={saving.error} />
        <Button
          label={t('common.save')}
          isLoading={saving.isPending}
          onPress={handleSubmit((values) => saving.mutate(toProjectInput(values)))}
        />
      </BottomBar>
    </>
  );
}
