import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Row, type RowContent } from './Row';

type Props = RowContent & { value?: string; isDestructive?: boolean; onPress: () => void };

export function LinkRow({ value, isDestructive = false, onPress, ...content }: Props) {
  const isNarrow = useIsNarrowLayout();
  const details = isNarrow ? [value, content.description] : [content.description];
  const trailing = (
    <>
      {value !== undefined && !isNarrow && (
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
      description={details.filter(Boolean).join('\n')}
      labelTone={isDestructive ? 'danger' : 'primary'}
      trailing={!isDestructive && trailing}
      onPress={() => onPress()}
    />
  );
}
