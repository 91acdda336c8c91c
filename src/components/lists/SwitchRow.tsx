import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Row, type RowContent } from './Row';

type Props = RowContent & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, which makes it an easy target for one hand. */
export function SwitchRow({ value, onChange, isDisabled = false, ...content }: Props) {
  const track = (
    <View
      className={clsx(
        'h-7 w-12 justify-center rounded-full px-0.5',
        value ? 'items-end bg-brand' : 'items-start bg-control',
        isDisabled && 'opacity-50',
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
        {value && <Icon name="checkmark" size={16} tone="brand" />}
      </View>
    </View>
  );
  return (
    <Row
      {...content}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}
