import { ChoicePicker } from '../overlays/ChoicePicker';
import type { Choice } from '../overlays/ChoiceSheet';
import { LinkRow } from './LinkRow';
import type { RowContent } from './Row';

type Props<Value> = RowContent & {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows its value and opens a sheet of the other choices. */
export function SelectRow<Value>({ choices, value, onChange, ...content }: Props<Value>) {
  return (
    <ChoicePicker
      title={content.label}
      choices={choices}
      value={value}
      onChange={onChange}
      renderControl={(selectedLabel, openSheet) => (
        <LinkRow {...content} value={selectedLabel} onPress={openSheet} />
      )}
    />
  );
}
