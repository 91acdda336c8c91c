import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';
import { getFontFamily, getFontSize, MAX_SYSTEM_FONT_SCALE } from '~/theme/typography';

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

/** An input in the app's font and colours, with no label or border. Forms use TextField. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, scheme, textScale } = useTheme();
  const text = props.value || (props.placeholder ?? '');
  const textStyle = {
    color: colors.primary,
    fontFamily: getFontFamily(text, 'regular'),
    fontSize: getFontSize(text, 'body', textScale),
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid' as const,
  };
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[textStyle, style]}
      {...props}
    />
  );
}
