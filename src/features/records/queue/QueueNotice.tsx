import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useServices } from '~/services/useServices';

import { describeSyncSummary } from '../describeSyncSummary';
import { useSyncSummary } from '../useSyncSummary';

/** Explains what blocks the whole queue, with the action that unblocks it. */
export function QueueNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const summary = useSyncSummary();
  if (!summary) return null;

  const { icon, text } = describeSyncSummary(summary, t);
  switch (summary.kind) {
    case 'offline':
      return <Notice icon={icon} message={t('sync.offlineHint')} />;
    case 'signIn':
    case 'expired':
      return (
        <Notice icon={icon} message={t('sync.signInHint')}>
          <Button
            isCompact
            label={t('common.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Notice>
      );
    case 'paused':
      return (
        <Notice icon={icon} message={text}>
          <Button isCompact label={t('common.retry')} onPress={syncEngine.startSending} />
        </Notice>
      );
    case 'wifi':
      return (
        <Notice icon={icon} message={t('sync.wifiHint')}>
          <Button
            isCompact
            variant="outline"
            label={t('sync.changeSetting')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Notice>
      );
    default:
      return null;
  }
}
