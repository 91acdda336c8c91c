import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/forms/Chip';
import { ChoiceSheet } from '~/components/overlays/ChoiceSheet';
import { useLanguage } from '~/hooks/useLanguage';
import { isLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from '~/lib/languages';

import { getDefaultLanguages } from './articleFilter';

type Props = { languages: Language[]; onChange: (languages: Language[]) => void };

/** A sheet compares its choices by identity, so a list of languages is one joined string there. */
function splitLanguages(value: string): Language[] {
  return value.split(',').filter(isLanguage);
}

export function LanguageChip({ languages, onChange }: Props) {
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  const getLabel = (codes: Language[]) =>
    codes.map((code) => LANGUAGE_NAMES[code].nativeName).join(', ') || t('library.allLanguages');
  const values = uniq(['', getDefaultLanguages(interfaceLanguage).join(), ...LANGUAGES]);

  return (
    <>
      <Chip
        icon="language-outline"
        trailingIcon="chevron-down"
        label={getLabel(languages)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={t('library.language')}
        choices={values.map((value) => ({ value, label: getLabel(splitLanguages(value)) }))}
        value={languages.join()}
        onChange={(value) => onChange(splitLanguages(value))}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
