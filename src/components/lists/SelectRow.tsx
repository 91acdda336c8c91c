import { useState } from 'react';

import { ChoiceSheet, type Choice } from '../overlays/ChoiceSheet';
import { LinkRow } from './LinkRow';
import type { RowContent } from './Row';

type Props<Value> = RowContent & {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows its value and opens a sheet of the other choices. */
export function SelectRow<Value>({ choices, value, onChange, ...content }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        {...content}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={content.label}
        choices={choices}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
