import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { useToast } from '~/components/overlays/ToastProvider';
import { useAdapters } from '~/hooks/useAdapters';
import { useFormExit } from '~/hooks/useFormExit';

import { usePushSetting } from '../push/usePushSetting';
import { clearUnusedValues, findMissingField, type RuleValues } from '../rules/ruleValues';
import { useRuleActions } from '../rules/useRuleActions';

/** The state of the rule form. It closes the screen after a save or a deletion. */
export function useRuleForm(initialValues: RuleValues, storedRuleId?: string) {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const showToast = useToast();
  const { saveRule, deleteRule } = useRuleActions();
  const { requestFirstPermission } = usePushSetting();
  // One id for every attempt, so that a save whose response was lost adds no second rule.
  const [ruleId] = useState(() => storedRuleId ?? ids.createUuid());
  const [values, setValues] = useState(initialValues);
  const [isValidated, setIsValidated] = useState(false);
  const missingField = findMissingField(values);

  const submission = useMutation({
    async mutationFn(action: 'save' | 'delete') {
      if (action === 'delete') return deleteRule(ruleId, initialValues);
      await saveRule(ruleId, clearUnusedValues(values));
      showToast({ message: t('alerts.saved') });
      void requestFirstPermission();
    },
  });

  useFormExit({
    hasUnsavedChanges: !isEqual({ ...values, kind: initialValues.kind }, initialValues),
    isSaved: submission.isSuccess,
  });

  return {
    values,
    fieldError: isValidated && missingField ? t(`alerts.missing.${missingField}`) : undefined,
    submitError: submission.error ? getErrorMessage(submission.error, t) : undefined,
    pendingAction: submission.isPending ? submission.variables : undefined,
    updateValues(changes: Partial<RuleValues>) {
      setValues((current) => ({ ...current, ...changes }));
      setIsValidated(false);
    },
    submitSave() {
      setIsValidated(true);
      if (!missingField) submission.mutate('save');
    },
    submitDeletion: () => submission.mutate('delete'),
  };
}
