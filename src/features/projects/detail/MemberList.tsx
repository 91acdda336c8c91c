import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { IconTile } from '~/components/IconTile';
import { BottomBar } from '~/components/layout/BottomBar';
import { List } from '~/components/lists/List';
import { Row } from '~/components/lists/Row';
import { useFormat } from '~/hooks/useFormat';

import type { Project } from '../projectQueries';
import { useMemberName } from '../useMemberName';
import { MemberSheet } from './MemberSheet';
import { useConfirmedChange } from './useConfirmedChange';

type Member = Schemas['ProjectMember'];

/** The members, then the invitations that the lead has sent. */
export function MemberList({ project }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const projectId = project.id;

  return (
    <>
      <List
        data={[...project.members, ...project.invitations]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'joinedAt' in item ? (
            <MemberRow
              member={item}
              onPress={project.isLead && !item.isLead ? () => setSelectedMember(item) : undefined}
            />
          ) : (
            <InvitationRow projectId={projectId} invitation={item} />
          )
        }
      />
      {project.isLead && (
        <BottomBar>
          <Button
            icon="person-add-outline"
            label={t('projects.invite.title')}
            onPress={() => navigation.navigate('ProjectInvite', { projectId })}
          />
        </BottomBar>
      )}
      <MemberSheet
        projectId={projectId}
        member={selectedMember}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}

function MemberRow({ member, onPress }: { member: Member; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const joinedText = t('projects.joinedOn', { date: formatDate(member.joinedAt) });
  return (
    <Row
      label={getMemberName(member)}
      description={member.displayName && member.email ? member.email : joinedText}
      leading={<IconTile icon="person" size={40} />}
      trailing={
        member.isLead ? (
          <View>
            <Badge tone="success" icon="star" label={t('projects.lead')} />
          </View>
        ) : (
          onPress && <Icon name="ellipsis-horizontal" size={20} tone="muted" />
        )
      }
      onPress={onPress}
    />
  );
}

type InvitationRowProps = { projectId: string; invitation: Schemas['SentInvitation'] };

function InvitationRow({ projectId, invitation: { id, email } }: InvitationRowProps) {
  const { t } = useTranslation();
  const applyChange = useConfirmedChange();
  const label = t('projects.invite.withdraw', { email });
  const params = { path: { id: projectId, invitationId: id } };
  const cancelInvitation = () =>
    applyChange({ title: label, confirmLabel: t('common.remove') }, (api) =>
      api.request((client) =>
        client.DELETE('/projects/{id}/invitations/{invitationId}', { params }),
      ),
    );

  return (
    <Row
      label={email}
      description={t('projects.invite.pending')}
      leading={<IconTile icon="mail-outline" tone="warning" size={40} />}
      trailing={
        <View className="-mr-3">
          <IconButton icon="close" label={label} onPress={cancelInvitation} />
        </View>
      }
    />
  );
}
