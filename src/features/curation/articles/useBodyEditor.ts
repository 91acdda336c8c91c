import { useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { TextInputHandle, TextInputProps } from '~/components/forms/TextInput';

import { applyFormat, type Format, type Selection } from './applyFormat';
import type { ArticleValues } from './articleValues';

/** Connects the toolbar to the body's text field and its selection. */
export function useBodyEditor(control: Control<ArticleValues>) {
  const { field, fieldState } = useController({ control, name: 'bodyRich' });
  const inputRef = useRef<TextInputHandle>(null);
  const userSelectionRef = useRef<Selection>(null);
  // Set only from a format until the next move: a selection that is always controlled lags behind
  // typing on Android, and breaks the composition that Indic keyboards use.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function formatSelection(format: Format) {
    const text = field.value;
    const selection = userSelectionRef.current ?? { start: text.length, end: text.length };
    const result = applyFormat({ text, selection }, format);
    userSelectionRef.current = result.selection;
    field.onChange(result.text);
    setForcedSelection(result.selection);
    inputRef.current?.focus();
  }

  const inputProps: TextInputProps = {
    ref: inputRef,
    value: field.value,
    selection: forcedSelection,
    onChangeText(text) {
      setForcedSelection(undefined);
      field.onChange(text);
    },
    onSelectionChange({ nativeEvent }) {
      userSelectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };

  return { inputProps, error: fieldState.error?.message, formatSelection };
}
