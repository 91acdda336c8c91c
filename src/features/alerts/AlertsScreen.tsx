import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/forms/SegmentedControl';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/layout/Screen';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useSession } from '~/services/useSession';

import { Inbox } from './inbox/Inbox';
import { useMarkRead } from './inbox/useMarkRead';
import { RuleList } from './rules/RuleList';
import { useUnreadAlertCount } from './useUnreadAlertCount';

export function AlertsScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  const unreadCount = useUnreadAlertCount();
  const { markAllRead } = useMarkRead();
  const [section, setSection] = useState<'inbox' | 'rules'>('inbox');

  if (status !== 'signedIn') {
    return (
      <Screen title={t('alerts.title')}>
        <SignedOutState icon="notifications-outline" message={t('alerts.signInMessage')} />
      </Screen>
    );
  }

  const markAllButton = section === 'inbox' && unreadCount > 0 && (
    <IconButton
      variant="filled"
      icon="checkmark-done"
      label={t('alerts.markAllRead')}
      onPress={markAllRead}
    />
  );
  return (
    <Screen title={t('alerts.title')} actions={markAllButton}>
      <View className="border-b border-outline bg-surface px-4 py-2">
        <SegmentedControl<typeof section>
          choices={[
            { value: 'inbox', label: t('alerts.inbox') },
            { value: 'rules', label: t('alerts.rules') },
          ]}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'inbox' ? <Inbox onAddRule={() => setSection('rules')} /> : <RuleList />}
    </Screen>
  );
}
