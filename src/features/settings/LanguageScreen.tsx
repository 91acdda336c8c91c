import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { useSettings, useUpdateSettings } from '~/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '~/lib/languages';

export function LanguageScreen() {
  const { t } = useTranslation();
  const selectedLanguage = useSettings((settings) => settings.language);
  const updateSettings = useUpdateSettings();
  return (
    <Screen title={t('settings.language')}>
      <ScrollContent className="-mt-3">
        <RowGroup note={t('settings.translationNote')}>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              label={LANGUAGE_NAMES[language].nativeName}
              description={language === 'en' ? undefined : LANGUAGE_NAMES[language].englishName}
              isSelected={language === selectedLanguage}
              onPress={() => updateSettings({ language })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
