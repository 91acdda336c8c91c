import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/lists/LinkRow';
import { useLanguage } from '~/hooks/useLanguage';
import { LANGUAGE_NAMES } from '~/lib/languages';

// The rows that both the Menu and Settings show.

export function LanguageRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <LinkRow
      label={t('settings.language')}
      value={LANGUAGE_NAMES[language].nativeName}
      onPress={() => navigation.navigate('Language')}
    />
  );
}

export function OfflineAreasRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow label={t('offlineAreas.title')} onPress={() => navigation.navigate('OfflineAreas')} />
  );
}
