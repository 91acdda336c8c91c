import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { TextInput } from '~/components/forms/TextInput';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useFormat } from '~/hooks/useFormat';

import { OBSERVATION_LIMITS, parseCount } from './observationSchema';
import { useObservationField } from './useObservationField';

const { minimum, maximum } = OBSERVATION_LIMITS.count;

export function CountField() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { device } = useAdapters();
  const { value, setValue, error } = useObservationField('count');
  const count = parseCount(value);

  function stepCount(step: number) {
    device.playHaptic('selection');
    setValue(formatNumber(clamp((count ?? 0) + step, minimum, maximum), { useGrouping: false }));
  }

  return (
    <Field error={error} className="mt-3 border-y border-divider bg-surface px-4 py-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <Icon name="apps-outline" size={22} tone="muted" />
        <Text weight="semibold" className="grow">
          {t('observations.count.label')}
        </Text>
        <View className="flex-row items-center">
          <IconButton
            variant="filled"
            icon="remove"
            label={t('observations.count.decrease')}
            isDisabled={count === minimum}
            onPress={() => stepCount(-1)}
          />
          <TextInput
            aria-label={t('observations.count.label')}
            keyboardType="number-pad"
            selectTextOnFocus
            value={value}
            onChangeText={setValue}
            className="min-h-11 w-20"
            style={{ textAlign: 'center' }}
          />
          <IconButton
            variant="filled"
            icon="add"
            label={t('observations.count.increase')}
            isDisabled={count === maximum}
            onPress={() => stepCount(1)}
          />
        </View>
      </View>
    </Field>
  );
}
