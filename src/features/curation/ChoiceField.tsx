import { useState } from 'react';

import type { FieldProps } from '~/components/forms/Field';
import { PickerField } from '~/components/forms/PickerField';
import { ChoiceSheet, type Choice } from '~/components/overlays/ChoiceSheet';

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
