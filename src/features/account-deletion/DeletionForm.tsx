import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

import { ConsequenceLine } from './ConsequenceLine';
import { ProjectSection, type PreviewedProject } from './ProjectSection';
import { RecordCounts } from './RecordCounts';
import { useDeviceErasure } from './useDeviceErasure';

type Props = { preview: Schemas['DeletionPreview']; onFailure: () => void };

export function DeletionForm({ preview, onFailure }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const { api } = useServices();
  const { user, countUnsentItems } = useSession();
  const eraseDeviceData = useDeviceErasure();
  const [chosenIds, setChosenIds] = useState<Record<string, string | null>>({});
  const { projects, removedPhotoCount, localKnowledgeCount } = preview;

  /** Without a valid choice, the longest-standing member takes over. */
  function getSuccessorId({ id, successors }: PreviewedProject): string | null {
    if (chosenIds[id] === null) return null;
    return (successors.find((member) => member.id === chosenIds[id]) ?? successors[0])?.id ?? null;
  }

  const deletion = useMutation({
    async mutationFn() {
      const count = await countUnsentItems();
      const isConfirmed = await dialogs.confirm({
        title: t('accountDeletion.confirmTitle', { email: user?.email }),
        message:
          count > 0 ? t('accountDeletion.confirmUnsent', { count }) : t('accountDeletion.final'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const decisions = projects
        .filter(({ isLead }) => isLead)
        .map((project) => ({ id: project.id, successorId: getSuccessorId(project) }));
      await api.request((client) => client.POST('/me/deletion', { body: { projects: decisions } }));
      await eraseDeviceData();
    },
    onError: onFailure,
  });

  return (
    <>
      <ScrollContent>
        <View className="px-4 pt-4">
          <Notice
            tone="warning"
            title={t('accountDeletion.final')}
            message={t('accountDeletion.exportHint')}
          >
            <Button
              isCompact
              variant="outline"
              icon="download-outline"
              label={t('exports.title')}
              onPress={() => navigation.navigate('Export', { scope: 'own' })}
            />
          </Notice>
        </View>
        <Section title={t('settings.account')}>
          <ConsequenceLine icon="person-outline" text={t('accountDeletion.account')} />
          <ConsequenceLine icon="phone-portrait-outline" text={t('accountDeletion.phone')} />
          {removedPhotoCount > 0 && (
            <ConsequenceLine
              icon="images-outline"
              text={t('accountDeletion.photos', { count: removedPhotoCount })}
            />
          )}
          {localKnowledgeCount > 0 && (
            <ConsequenceLine
              icon="chatbubbles-outline"
              text={t('accountDeletion.notes', { count: localKnowledgeCount })}
            />
          )}
        </Section>
        <Section
          title={t(projects.length > 0 ? 'accountDeletion.outsideProjects' : 'projects.records')}
        >
          <RecordCounts {...preview.recordsWithoutProject} />
        </Section>
        {projects.map((project) => (
          <ProjectSection
            key={project.id}
            project={project}
            successorId={getSuccessorId(project)}
            onChange={(successorId) => setChosenIds({ ...chosenIds, [project.id]: successorId })}
          />
        ))}
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={deletion.error} />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('accountDeletion.submit')}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      </BottomBar>
    </>
  );
}
