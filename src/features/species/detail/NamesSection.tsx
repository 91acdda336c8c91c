import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '~/components/layout/Section';
import { Text } from '~/components/Text';
import { LANGUAGE_NAMES, LANGUAGES } from '~/lib/languages';
import type { Species } from '~/lib/species';

export function NamesSection({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { localNames, otherNames, modelLabelledLanguages } = species;
  const languages = LANGUAGES.filter((language) => localNames[language] ?? otherNames[language]);
  if (languages.length === 0) return null;

  return (
    <Section
      title={t('species.names')}
      note={modelLabelledLanguages.length > 0 ? t('species.unconfirmedNames') : undefined}
    >
      {languages.map((language) => (
        <View key={language} accessible className="flex-row gap-3">
          <Text variant="small" tone="muted" className="w-2/5">
            {LANGUAGE_NAMES[language].nativeName}
          </Text>
          <View className="flex-1">
            {localNames[language] !== undefined && (
              <Text variant="small" weight="semibold">
                {localNames[language]}
                {modelLabelledLanguages.includes(language) && ' *'}
              </Text>
            )}
            {otherNames[language] && (
              <Text variant="caption" tone="muted">
                {otherNames[language].join(', ')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Section>
  );
}
