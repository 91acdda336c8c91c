import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { OpenSettingsButton } from '~/components/OpenSettingsButton';

import { usePushSetting } from './usePushSetting';

/** Says why this phone gets no pushes, and offers the way to get them. */
export function PushOffNotice({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { permission, isOn, enablePushes } = usePushSetting();
  if (isOn || permission === undefined) return null;

  const isRefused = permission === 'denied' || permission === 'blocked';
  return (
    <Notice
      tone={isRefused ? 'warning' : 'neutral'}
      icon="notifications-off-outline"
      message={t(`alerts.push.${isRefused ? permission : 'off'}`)}
      className={className}
    >
      {permission === 'blocked' ? (
        <OpenSettingsButton />
      ) : (
        <Button
          isCompact
          variant="outline"
          label={t('alerts.push.turnOn')}
          onPress={enablePushes}
        />
      )}
    </Notice>
  );
}
