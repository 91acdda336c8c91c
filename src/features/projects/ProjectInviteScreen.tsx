import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { createEmailSchema } from '~/components/forms/emailSchema';
import { BottomBar } from '~/components/layout/BottomBar';
import { PageIntro } from '~/components/layout/PageIntro';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useToast } from '~/components/overlays/ToastProvider';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useScreenExit } from '~/hooks/useScreenExit';

import { useProject, useProjectMutation } from './projectQueries';

export function ProjectInviteScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const showToast = useToast();
  const params = { path: { id: route.params.projectId } };
  const invitation = useProjectMutation((api, body: Schemas['InvitationInput']) =>
    api.request((client) => client.POST('/projects/{id}/invitations', { params, body })),
  );
  const members = useProject(route.params.projectId).data?.members ?? [];
  const schema = z.object({
    email: createEmailSchema(t).refine(
      (email) => members.every((member) => member.email !== email.toLowerCase()),
      t('projects.invite.alreadyMember'),
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const sendInvitation = handleSubmit((body) =>
    invitation.mutate(body, {
      onSuccess() {
        showToast({ message: t('projects.invite.sent', body) });
        closeScreen();
      },
    }),
  );

  return (
    <Screen title={t('projects.members')}>
      <ScrollContent className="gap-5 p-4">
        <PageIntro
          icon="person-add"
          title={t('projects.invite.title')}
          message={t('projects.invite.message')}
        />
        <ControlledTextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={fieldLimits.InvitationInput.email.maxLength}
          onSubmitEditing={() => sendInvitation()}
        />
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={invitation.error} />
        <Button
          label={t('projects.invite.send')}
          isLoading={invitation.isPending}
          onPress={sendInvitation}
        />
      </BottomBar>
    </Screen>
  );
}
