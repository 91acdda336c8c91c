import { View } from 'react-native';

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
        <View className="w-6">{isSelected && <Icon name="checkmark" size={22} tone="link" />}</View>
      }
      onPress={() => onPress()}
    />
  );
}
