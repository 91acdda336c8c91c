import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { Text } from '~/components/Text';
import { ExportSheet } from '~/features/exports/ExportSheet';
import { useFormat } from '~/hooks/useFormat';

import type { Project } from '../projectQueries';
import { ProjectTerms } from '../ProjectTerms';
import { LatestRecords } from './LatestRecords';
import { ProjectExitRow } from './ProjectExitRow';
import { ProjectMap } from './ProjectMap';

export function ProjectOverview({ project }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { id: projectId, areaGeo, positions } = project;
  const figures = [
    { label: t('projects.records'), value: project.recordCount, route: 'ProjectRecords' },
    { label: t('projects.species'), value: project.speciesCount, route: 'ProjectSpecies' },
    { label: t('projects.members'), value: project.memberCount, route: 'ProjectMembers' },
  ] as const;

  return (
    <ScrollContent>
      {(areaGeo || positions.length > 0) && <ProjectMap areaGeo={areaGeo} positions={positions} />}
      <View className="gap-1 border-b border-divider bg-surface p-4">
        <Text role="heading" variant="title">
          {project.name}
        </Text>
        {project.description !== '' && <Text tone="secondary">{project.description}</Text>}
        <View className="my-3 flex-row flex-wrap gap-2">
          {figures.map(({ label, value, route }) => (
            <Card
              key={route}
              className="min-w-[30%] grow items-center px-1 py-2.5"
              onPress={() => navigation.navigate(route, { projectId })}
            >
              <Text variant="title" tone="brand">
                {formatNumber(value)}
              </Text>
              <View className="max-w-full flex-row items-center gap-0.5 pl-1">
                <Text variant="caption" tone="secondary" className="shrink text-center">
                  {label}
                </Text>
                <Icon name="chevron-forward" size={12} tone="muted" />
              </View>
            </Card>
          ))}
        </View>
        <Button
          icon="add"
          label={t('navigation.newObservation')}
          onPress={() =>
            navigation.navigate('ObservationForm', {
              projectSharing: { projectId, sharing: project.defaultSharing },
            })
          }
        />
      </View>
      <Section title={t('projects.terms.title')}>
        <ProjectTerms terms={project} />
      </Section>
      <LatestRecords projectId={projectId} />
      <RowGroup title={t('projects.tools')}>
        {project.isLead && (
          <LinkRow
            label={t('projects.invite.title')}
            leading={<IconTile icon="person-add-outline" size={36} />}
            onPress={() => navigation.navigate('ProjectInvite', { projectId })}
          />
        )}
        {areaGeo && (
          <LinkRow
            label={t('insights.title')}
            leading={<IconTile icon="stats-chart-outline" size={36} />}
            onPress={() => navigation.navigate('Insights', { projectId })}
          />
        )}
        <LinkRow
          label={t('reports.register.title')}
          leading={<IconTile icon="book-outline" size={36} />}
          onPress={() => navigation.navigate('SpeciesRegister', { projectId })}
        />
        <LinkRow
          label={t('imports.title')}
          leading={<IconTile icon="cloud-upload-outline" size={36} />}
          onPress={() => navigation.navigate('Import', { projectId })}
        />
        <LinkRow
          label={t('exports.title')}
          leading={<IconTile icon="download-outline" size={36} />}
          onPress={() => setIsExportOpen(true)}
        />
      </RowGroup>
      <ProjectExitRow project={project} />
      <ExportSheet
        selection={{ scope: 'project', projectId }}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
    </ScrollContent>
  );
}
