import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput, type TextInputProps } from './TextInput';

type Props = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-inset pl-4">
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 py-1 pr-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
