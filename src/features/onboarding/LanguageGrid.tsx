import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useSettings, useUpdateSettings } from '~/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '~/lib/languages';

/** Each language in its own script, with its English name for whoever chose the wrong one. */
export function LanguageGrid() {
  const selectedLanguage = useSettings((settings) => settings.language);
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => {
        const { nativeName, englishName } = LANGUAGE_NAMES[language];
        const isSelected = language === selectedLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ language })}
            className={clsx(
              'grow basis-2/5 flex-row items-center rounded-2xl border-2 px-3 py-2 active:opacity-70',
              isSelected ? 'border-brand bg-brand-soft' : 'border-transparent bg-warm-surface',
            )}
          >
            <View className="flex-1">
              <Text variant="heading">{nativeName}</Text>
              {englishName !== nativeName && (
                <Text variant="caption" tone="muted">
                  {englishName}
                </Text>
              )}
            </View>
            {isSelected && <Icon name="checkmark-circle" size={22} tone="brand" />}
          </Pressable>
        );
      })}
    </View>
  );
}
