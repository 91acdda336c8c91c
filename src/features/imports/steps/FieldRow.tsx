import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Row } from '~/components/lists/Row';
import { Text } from '~/components/Text';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import type { ImportField } from '../parser/types';

const FIELD_ICONS: Record<ImportField, IconName> = {
  name: 'leaf-outline',
  date: 'calendar-outline',
  year: 'calendar-outline',
  month: 'calendar-outline',
  day: 'calendar-outline',
  lat: 'swap-vertical-outline',
  lng: 'swap-horizontal-outline',
  count: 'calculator-outline',
  time: 'time-outline',
  notes: 'create-outline',
  lifeStage: 'flower-outline',
  licence: 'ribbon-outline',
  credit: 'person-outline',
};

type Props = {
  field: ImportField;
  /** The mapped column's name and first value. */
  choice: { label: string; description: string } | undefined;
  isRequired: boolean;
  onPress: () => void;
};

export function FieldRow({ field, choice, isRequired, onPress }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const placeholder = isRequired ? t('imports.columns.choose') : t('imports.columns.none');
  const placeholderTone = isRequired ? 'warning' : 'muted';
  const chevron = <Icon name="chevron-forward" size={18} tone="muted" />;
  return (
    <Row
      label={t(`imports.fields.${field}`)}
      leading={<Icon name={FIELD_ICONS[field]} size={22} tone={choice ? 'brand' : 'muted'} />}
      description={isNarrow ? (choice?.label ?? placeholder) : undefined}
      trailing={
        isNarrow ? (
          chevron
        ) : (
          <View className="w-1/2 flex-row items-center gap-1.5">
            <View className="flex-1 items-end">
              <Text
                variant="small"
                weight={choice ? 'semibold' : undefined}
                tone={choice ? 'primary' : placeholderTone}
                numberOfLines={2}
                className="max-w-full text-right"
              >
                {choice?.label ?? placeholder}
              </Text>
              {choice?.description ? (
                <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
                  {choice.description}
                </Text>
              ) : null}
            </View>
            {chevron}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
