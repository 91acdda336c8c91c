import { useController, useFormContext } from 'react-hook-form';

import { TextField } from '~/components/forms/TextField';
import { LANGUAGE_NAMES, type Language } from '~/lib/languages';

import type { LocalNames } from './localNames';

type Props = { languages: Language[]; maxLength: number };

/** One field for each language, bound to `localNames` of the surrounding form. */
export function LocalNameFields({ languages, maxLength }: Props) {
  const { control } = useFormContext<{ localNames: LocalNames }>();
  const { field } = useController({ control, name: 'localNames' });

  return languages.map((language) => {
    const { nativeName, englishName } = LANGUAGE_NAMES[language];
    return (
      <TextField
        key={language}
        label={nativeName === englishName ? nativeName : `${nativeName} (${englishName})`}
        value={field.value[language]}
        maxLength={maxLength}
        onChangeText={(name) => field.onChange({ ...field.value, [language]: name })}
      />
    );
  });
}
