import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Screen } from '~/components/layout/Screen';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useSession } from '~/services/useSession';

import { RuleForm } from './form/RuleForm';
import { EMPTY_RULE, toRuleValues } from './rules/ruleValues';
import { useRules } from './rules/useRules';

type Props = StaticScreenProps<
  { speciesId?: string; areaId?: string; ruleId?: string } | undefined
>;

export function AlertRuleFormScreen({ route }: Props) {
  const { t } = useTranslation();
  const { status } = useSession();
  const { speciesId = null, areaId = null, ruleId } = route.params ?? {};

  function renderBody() {
    if (status !== 'signedIn') {
      return <SignedOutState icon="notifications-outline" message={t('alerts.signInMessage')} />;
    }
    if (ruleId) return <RuleLoader ruleId={ruleId} />;
    const kind = areaId && !speciesId ? 'area' : 'species';
    return <RuleForm initialValues={{ ...EMPTY_RULE, kind, speciesId, areaId }} />;
  }

  return <Screen title={t(ruleId ? 'alerts.edit' : 'alerts.add')}>{renderBody()}</Screen>;
}

function RuleLoader({ ruleId }: { ruleId: string }) {
  return (
    <QueryContent query={useRules()}>
      {(rules) => <StoredRuleForm rule={rules.find(({ id }) => id === ruleId)} />}
    </QueryContent>
  );
}

function StoredRuleForm({ rule }: { rule: Schemas['AlertRule'] | undefined }) {
  const { t } = useTranslation();
  // The form keeps the rule that it opened with, also after it has deleted that rule.
  const [openedRule] = useState(rule);
  return openedRule ? (
    <RuleForm ruleId={openedRule.id} initialValues={toRuleValues(openedRule)} />
  ) : (
    <EmptyState icon="notifications-off-outline" tone="neutral" title={t('alerts.gone')} />
  );
}
