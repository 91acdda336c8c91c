import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';

import { PushOffNotice } from '../push/PushOffNotice';
import { RuleCard } from './RuleCard';
import { useRules } from './useRules';

export function RuleList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRules();
  const addAction = {
    label: t('alerts.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AlertRuleForm'),
  } as const;

  return (
    <QueryContent query={query}>
      {(rules) =>
        rules.length === 0 ? (
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.emptyRules')}
            message={t('alerts.emptyRulesHint')}
            action={addAction}
          />
        ) : (
          <>
            <List
              hasCards
              data={rules}
              keyExtractor={({ id }) => id}
              ListHeaderComponent={<PushOffNotice />}
              renderItem={({ item }) => <RuleCard rule={item} />}
            />
            <BottomBar>
              <Button {...addAction} />
            </BottomBar>
          </>
        )
      }
    </QueryContent>
  );
}
