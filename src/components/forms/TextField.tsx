import { clsx } from 'clsx';
import { useState } from 'react';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

type Props = TextInputProps & FieldProps & { label: string };

export function TextField({ label, hint, error, className, onFocus, onBlur, ...props }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClassName = isFocused ? 'border-brand' : 'border-control';
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'rounded-xl border bg-surface px-3 py-2.5',
          props.multiline ? 'min-h-28' : 'min-h-12',
          error ? 'border-danger' : idleBorderClassName,
        )}
        {...props}
      />
    </Field>
  );
}
