import { Icon } from '../Icon';
import { Row, type RowContent } from './Row';

type Props = RowContent & { isSelected: boolean; onPress: () => void };

/** One of several exclusive options. */
export function ChoiceRow({ isSelected, onPress, ...content }: Props) {
  return (
    <Row
      {...content}
      role="radio"
      aria-checked={isSelected}
      labelTone={isSelected ? 'link' : 'primary'}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          tone={isSelected ? 'link' : 'control'}
        />
      }
      onPress={() => onPress()}
    />
  );
}
