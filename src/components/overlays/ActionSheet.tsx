import { Icon, type IconName } from '../Icon';
import { Row } from '../lists/Row';
import { Sheet, type SheetProps } from './Sheet';

export type Action = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

export function ActionSheet({ actions, ...sheet }: SheetProps & { actions: Action[] }) {
  return (
    <Sheet {...sheet}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Row
          key={label}
          label={label}
          labelTone={isDestructive ? 'danger' : 'primary'}
          leading={<Icon name={icon} size={22} tone={isDestructive ? 'danger' : 'brand'} />}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
