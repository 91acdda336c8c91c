import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import { Icon } from '~/components/Icon';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { SwitchRow } from '~/components/lists/SwitchRow';

import { SHARING_ICONS, type SharingSettings } from './sharingSettings';

type Props = {
  settings: SharingSettings;
  onChange: (settings: SharingSettings) => void;
  /** The position is obscured whatever `blurLocation` is, because of the species. */
  isAlwaysObscured?: boolean;
  /** Says what others see of an obscured record. */
  blurDescription: string;
};

/** Full-width rows for the sharing level and the blur switch. */
export function SharingFields({
  settings,
  onChange,
  isAlwaysObscured = false,
  blurDescription,
}: Props) {
  const { t } = useTranslation();
  const levels = enumValues.Sharing.filter(
    (level) => level !== 'project' || settings.projectId !== null,
  );

  return (
    <View>
      <View role="radiogroup" aria-label={t('observations.sharing.label')}>
        {levels.map((level) => (
          <ChoiceRow
            key={level}
            label={t(`observations.sharing.${level}`)}
            description={t(`observations.sharing.${level}Hint`)}
            leading={
              <Icon
                name={SHARING_ICONS[level]}
                size={22}
                tone={level === settings.sharing ? 'link' : 'muted'}
              />
            }
            isSelected={level === settings.sharing}
            onPress={() => onChange({ ...settings, sharing: level })}
          />
        ))}
      </View>
      {settings.sharing !== 'private' && (
        <SwitchRow
          label={t('observations.sharing.blur')}
          description={blurDescription}
          leading={<Icon name="eye-off-outline" size={22} tone="muted" />}
          value={settings.blurLocation || isAlwaysObscured}
          isDisabled={isAlwaysObscured}
          onChange={(blurLocation) => onChange({ ...settings, blurLocation })}
        />
      )}
    </View>
  );
}
