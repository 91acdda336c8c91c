import { useState, type ReactNode } from 'react';

import { ChoiceSheet, type Choice } from './ChoiceSheet';

type Props<Value> = {
  title: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `selectedLabel` is undefined while `value` matches no choice. */
  renderControl: (selectedLabel: string | undefined, openSheet: () => void) => ReactNode;
};

/** A ChoiceSheet together with the control that opens it. */
export function ChoicePicker<Value>({ renderControl, ...sheet }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = sheet.choices.find(({ value }) => value === sheet.value);
  return (
    <>
      {renderControl(selectedChoice?.label, () => setIsOpen(true))}
      <ChoiceSheet {...sheet} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
