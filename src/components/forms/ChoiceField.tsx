import { useState } from 'react';

import { ChoiceSheet, type Choice } from '../overlays/ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type Props<Value> = FieldProps & {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceField<Value>({ choices, value, onChange, ...field }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={field.label}
        choices={choices}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
