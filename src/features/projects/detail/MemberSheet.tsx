import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { ActionSheet } from '~/components/overlays/ActionSheet';

import { useMemberName } from '../useMemberName';
import { useConfirmedChange } from './useConfirmedChange';

type Props = { projectId: string; member: Schemas['ProjectMember'] | null; onClose: () => void };

/** The lead's actions on another member. */
export function MemberSheet({ projectId: id, member, onClose }: Props) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const applyChange = useConfirmedChange();
  if (!member) return null;

  const name = getMemberName(member);
  const userId = member.id;
  const buildConfirmation = (action: 'handOver' | 'remove') => ({
    title: t(`projects.${action}.title`, { name }),
    message: t(`projects.${action}.message`),
    confirmLabel: t(`projects.${action}.label`),
  });
  const handOver = () =>
    applyChange(buildConfirmation('handOver'), (api) =>
      api.request((client) =>
        client.PUT('/projects/{id}/lead', { params: { path: { id } }, body: { userId } }),
      ),
    );
  const removeMember = () =>
    applyChange(buildConfirmation('remove'), (api) =>
      api.request((client) =>
        client.DELETE('/projects/{id}/members/{userId}', { params: { path: { id, userId } } }),
      ),
    );

  return (
    <ActionSheet
      isOpen
      title={name}
      onClose={onClose}
      actions={[
        { label: t('projects.handOver.label'), icon: 'star-outline', onPress: handOver },
        {
          label: t('projects.remove.label'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: removeMember,
        },
      ]}
    />
  );
}
