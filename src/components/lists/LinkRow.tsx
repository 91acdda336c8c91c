import { Icon } from '../Icon';
import { Text } from '../Text';
import { Row, type RowContent } from './Row';

type Props = RowContent & { value?: string; isDestructive?: boolean; onPress: () => void };

export function LinkRow({ value, isDestructive = false, onPress, ...content }: Props) {
  const trailing = (
    <>
      {value !== undefined && (
        <Text variant="small" tone="muted" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </>
  );
  return (
    <Row
      {...content}
      labelTone={isDestructive ? 'danger' : 'primary'}
      trailing={!isDestructive && trailing}
      onPress={() => onPress()}
    />
  );
}
