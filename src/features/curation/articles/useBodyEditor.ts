import { useRef, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { TextInputProps } from '~/components/forms/TextInput';

import { applyFormat, type Format, type Selection } from './applyFormat';
import type { ArticleValues } from './articleValues';

/** Connects the toolbar to the body's text field and its selection. */
export function useBodyEditor({ control, setFocus }: UseFormReturn<ArticleValues>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'bodyRich' });
  const userSelectionRef = useRef<Selection>(null);
  // Set only from a format until the next move: a selection that is always controlled lags behind
  // typing on Android, and breaks the composition that Indic keyboards use.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function formatSelection(format: Format) {
    const selection = userSelectionRef.current ?? { start: value.length, end: value.length };
    const result = applyFormat({ text: value, selection }, format);
    userSelectionRef.current = result.selection;
    onChange(result.text);
    setForcedSelection(result.selection);
    setFocus('bodyRich');
  }

  const inputProps: TextInputProps = {
    ref,
    value,
    selection: forcedSelection,
    onChangeText(text) {
      setForcedSelection(undefined);
      onChange(text);
    },
    onSelectionChange({ nativeEvent }) {
      userSelectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };

  return { inputProps, error: fieldState.error?.message, formatSelection };
}
