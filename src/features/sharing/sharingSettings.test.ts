import { applyProject, type SharingSettings } from './sharingSettings';

const project = { id: 'project-1', defaultSharing: 'project' } as const;

const openSettings: SharingSettings = { projectId: null, sharing: 'open', blurLocation: true };

test('choosing a project applies its default sharing', () => {
  expect(applyProject(openSettings, project)).toEqual({
    projectId: project.id,
    sharing: 'project',
    blurLocation: true,
  });
});

test('removing the project makes a project record private', () => {
  const projectSettings = applyProject(openSettings, project);

  expect(applyProject(projectSettings, null)).toMatchObject({
    projectId: null,
    sharing: 'private',
  });
});

test('removing the project leaves an open record open', () => {
  expect(applyProject({ ...openSettings, projectId: project.id }, null)).toEqual(openSettings);
});
