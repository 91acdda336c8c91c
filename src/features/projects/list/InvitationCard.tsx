import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { useToast } from '~/components/overlays/ToastProvider';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { Text } from '~/components/Text';

import { useProjectMutation } from '../projectQueries';
import { ProjectTerms } from '../ProjectTerms';

export function InvitationCard({ invitation }: { invitation: Schemas['Invitation'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, name, description, leadName } = invitation;
  const params = { path: { id } };
  const reply = useProjectMutation(async (api, choice: 'accept' | 'decline') => {
    if (choice === 'accept') {
      await api.request((client) => client.POST('/invitations/{id}/acceptance', { params }));
      showToast({ message: t('projects.invitation.joined', { name }) });
    } else {
      await api.request((client) => client.DELETE('/invitations/{id}', { params }));
    }
  });
  const isBusy = reply.isPending || reply.isSuccess;

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="mail-unread" tone="info" size={48} />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" tone="link">
            {leadName
              ? t('projects.invitation.from', { name: leadName })
              : t('projects.invitation.title')}
          </Text>
          <Text role="heading" weight="semibold">
            {name}
          </Text>
        </View>
      </View>
      {description !== '' && (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      )}
      <ProjectTerms terms={invitation} />
      <ErrorNotice error={reply.error} />
      <View className="flex-row gap-2">
        {(['decline', 'accept'] as const).map((choice) => (
          <Button
            key={choice}
            variant={choice === 'accept' ? 'primary' : 'outline'}
            label={t(`projects.invitation.${choice}`)}
            isLoading={isBusy && reply.variables === choice}
            isDisabled={isBusy && reply.variables !== choice}
            onPress={() => reply.mutate(choice)}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
