import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import { useAdapters } from '~/hooks/useAdapters';

import { fetchProject, useProjectMutation } from '../projectQueries';

/** Creates or edits a project. The result is null when the lead declines to publish its notes. */
export function useSaveProject(projectId: string | undefined) {
  const { t } = useTranslation();
  const { dialogs, ids } = useAdapters();
  const [newId] = useState(() => ids.createUuid());

  /** Asks the server, because the switch and the count may have changed since the form opened. */
  async function confirmPublication(api: Api, id: string, input: Schemas['ProjectInput']) {
    const { allowsLocalKnowledge, localKnowledgeCount: count } = await fetchProject(api, id);
    if (allowsLocalKnowledge) return true;
    return dialogs.confirm({
      title: t('projects.form.publishTitle', { count }),
      message: t('projects.form.publishMessage', { community: input.communityName }),
      confirmLabel: t('projects.form.publishLabel'),
      cancelLabel: t('common.cancel'),
    });
  }

  return useProjectMutation(async (api, body: Schemas['ProjectInput']) => {
    if (!projectId) {
      return api.request((client) => client.POST('/projects', { body: { ...body, id: newId } }));
    }
    if (body.allowsLocalKnowledge && !(await confirmPublication(api, projectId, body))) return null;
    const params = { path: { id: projectId } };
    return api.request((client) => client.PUT('/projects/{id}', { params, body }));
  });
}
