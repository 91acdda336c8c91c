import { Children, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '~/theme/colors';
import { useTheme } from '~/theme/ThemeProvider';
import {
  getFontFamily,
  getFontSize,
  LINE_HEIGHT_RATIO,
  MAX_SYSTEM_FONT_SCALE,
  type FontWeight,
  type TextVariant,
} from '~/theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: ColorName;
  /** Headings are semibold and the other variants regular, unless this is set. */
  weight?: FontWeight;
  isItalic?: boolean;
  /** Ignores the text size settings. Only for a slot that cannot grow, such as a tab's label. */
  isFixedSize?: boolean;
  ref?: Ref<NativeText>;
};

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

/** All text of the app. Use `className` for layout only: size, weight and colour are props. */
export function Text({
  variant = 'body',
  tone = 'primary',
  weight = HEADING_VARIANTS.includes(variant) ? 'semibold' : 'regular',
  isItalic = false,
  isFixedSize = false,
  style,
  children,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme();
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const fontSize = getFontSize(text, variant, isFixedSize ? 1 : textScale);
  const textStyle = {
    color: colors[tone],
    fontFamily: getFontFamily(text, weight, isItalic),
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };

  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[textStyle, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
}
