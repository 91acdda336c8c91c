import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

import { RULES_QUERY_KEY } from '../queryKeys';
import type { RuleValues } from './ruleValues';

/** Both actions reject on failure, and resolve once the list of rules shows the change. */
export function useRuleActions() {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useToast();
  const runAction = useReportedAction();
  const reloadRules = () => queryClient.invalidateQueries({ queryKey: RULES_QUERY_KEY });

  async function saveRule(id: string, body: RuleValues) {
    await api.request((client) => client.PUT('/alerts/{id}', { params: { path: { id } }, body }));
    await reloadRules();
  }

  /** Undo saves `values` under the same id. */
  async function deleteRule(id: string, values: RuleValues) {
    await api.request((client) => client.DELETE('/alerts/{id}', { params: { path: { id } } }));
    await reloadRules();
    showToast({
      message: t('alerts.deleted'),
      action: { label: t('common.undo'), onPress: () => runAction(() => saveRule(id, values)) },
    });
  }

  return { saveRule, deleteRule };
}
