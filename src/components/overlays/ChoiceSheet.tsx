import { ChoiceRow } from '../lists/ChoiceRow';
import type { RowContent } from '../lists/Row';
import { Sheet, type SheetProps } from './Sheet';

export type Choice<Value> = RowContent & { value: Value };

type Props<Value> = SheetProps & {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceSheet<Value>({ choices, value, onChange, ...sheet }: Props<Value>) {
  return (
    <Sheet {...sheet}>
      {choices.map(({ value: choiceValue, ...content }, index) => (
        <ChoiceRow
          key={index}
          {...content}
          isSelected={choiceValue === value}
          onPress={() => {
            sheet.onClose();
            onChange(choiceValue);
          }}
        />
      ))}
    </Sheet>
  );
}
