import { useTranslation } from 'react-i18next';

import { apiLimits } from '~/api/generated/limits';
import { RowGroup } from '~/components/lists/RowGroup';
import { SwitchRow } from '~/components/lists/SwitchRow';

import { PushOffNotice } from './PushOffNotice';
import { usePushSetting } from './usePushSetting';

export function PushSettingRows() {
  const { t } = useTranslation();
  const { permission, isOn, enablePushes, disablePushes } = usePushSetting();
  const isRefused = permission === 'denied' || permission === 'blocked';
  return (
    <RowGroup title={t('alerts.title')}>
      <SwitchRow
        label={t('alerts.push.label')}
        description={t('alerts.push.hint', { limit: apiLimits.pushesPerDay })}
        value={isOn}
        isDisabled={permission === 'blocked'}
        onChange={isOn ? disablePushes : enablePushes}
      />
      {isRefused && <PushOffNotice className="mx-4 mt-3" />}
    </RowGroup>
  );
}
