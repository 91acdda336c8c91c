import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { RowGroup } from '~/components/lists/RowGroup';
import { SelectRow } from '~/components/lists/SelectRow';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { PushSettingRows } from '~/features/alerts/push/PushSettingRows';
import { useFormat } from '~/hooks/useFormat';
import { useSettings, useUpdateSettings } from '~/hooks/useSettings';

import { AccountRows } from './AccountRows';
import { LanguageRow, OfflineAreasRow } from './rows';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
const TEXT_SCALES = [0.9, 1, 1.15, 1.3];
const PHOTO_SIZES = ['standard', 'small'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const settings = useSettings((state) => state);
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <RowGroup title={t('settings.display')}>
          <LanguageRow />
          <SelectRow
            label={t('settings.theme')}
            choices={COLOR_SCHEMES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={settings.colorScheme}
            onChange={(colorScheme) => updateSettings({ colorScheme })}
          />
          <SelectRow
            label={t('settings.textSize')}
            choices={TEXT_SCALES.map((value) => ({
              value,
              label: formatNumber(value, { style: 'percent' }),
            }))}
            value={settings.textScale}
            onChange={(textScale) => updateSettings({ textScale })}
          />
        </RowGroup>
        <PushSettingRows />
        <RowGroup title={t('settings.dataAndStorage')}>
          <OfflineAreasRow />
          <SelectRow
            label={t('settings.photoSize')}
            choices={PHOTO_SIZES.map((value) => ({
              value,
              label: t(`settings.photoSizes.${value}`),
              description: t(`settings.photoSizeHints.${value}`),
            }))}
            value={settings.photoSize}
            onChange={(photoSize) => updateSettings({ photoSize })}
          />
          <SwitchRow
            label={t('settings.wifiOnly')}
            description={t('settings.wifiOnlyHint')}
            value={settings.uploadPhotosOnWifiOnly}
            onChange={(uploadPhotosOnWifiOnly) => updateSettings({ uploadPhotosOnWifiOnly })}
          />
        </RowGroup>
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}
