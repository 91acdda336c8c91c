import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & {
  label: string;
  /** The chosen value as text, or undefined while nothing is chosen. */
  value: string | undefined;
  icon?: IconName;
  onPress: () => void;
};

/** Looks like a TextField and opens a picker: a date dialog, a sheet or another screen. */
export function PickerField({ value, icon = 'chevron-down', onPress, ...field }: Props) {
  const { t } = useTranslation();
  const text = value ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${text}`}
        onPress={() => onPress()}
        className={clsx(
          'min-h-12 flex-row items-center gap-2 rounded-xl border bg-surface px-3 py-2 active:bg-inset',
          field.error ? 'border-danger' : 'border-control',
        )}
      >
        <Text tone={value === undefined ? 'muted' : 'primary'} className="flex-1">
          {text}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Pressable>
    </Field>
  );
}
