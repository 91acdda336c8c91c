import { ChoicePicker } from '../overlays/ChoicePicker';
import type { Choice } from '../overlays/ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type Props<Value> = FieldProps & {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceField<Value>({ choices, value, onChange, ...field }: Props<Value>) {
  return (
    <ChoicePicker
      title={field.label}
      choices={choices}
      value={value}
      onChange={onChange}
      renderControl={(selectedLabel, openSheet) => (
        <PickerField {...field} value={selectedLabel} onPress={openSheet} />
      )}
    />
  );
}
