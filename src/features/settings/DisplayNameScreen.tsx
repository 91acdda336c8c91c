import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useToast } from '~/components/overlays/ToastProvider';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useUpdateProfile } from '~/features/auth/useUpdateProfile';
import { useFormExit } from '~/hooks/useFormExit';
import { useSession } from '~/services/useSession';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { user } = useSession();
  const profileUpdate = useUpdateProfile();
  const schema = z.object({
    displayName: z.string().trim().min(1, t('settings.displayNameRequired')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  useFormExit({ hasUnsavedChanges: formState.isDirty, isSaved: profileUpdate.isSuccess });

  const saveName = handleSubmit((profile) =>
    profileUpdate.mutate(profile, {
      onSuccess: () => showToast({ message: t('settings.nameSaved') }),
    }),
  );

  return (
    <Screen title={t('settings.account')}>
      <ScrollContent className="gap-5 p-4">
        <ControlledTextField
          control={control}
          name="displayName"
          label={t('settings.displayName')}
          hint={t('settings.displayNameHint')}
          maxLength={fieldLimits.ProfileInput.displayName.maxLength}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => saveName()}
        />
        <ErrorNotice error={profileUpdate.error} />
        <Button label={t('common.save')} isLoading={profileUpdate.isPending} onPress={saveName} />
      </ScrollContent>
    </Screen>
  );
}
