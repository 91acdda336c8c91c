import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text, type TextProps } from '~/components/Text';

import type { Format } from './applyFormat';
import { NumberedListIcon } from './NumberedListIcon';

/** Ionicons has no text styles, so those buttons show the letters that editors commonly use. */
function Glyph(props: TextProps) {
  return <Text aria-hidden isFixedSize variant="heading" tone="secondary" {...props} />;
}

const BUTTONS: { format: Format; picture: ReactNode }[] = [
  { format: 'heading', picture: <Glyph>H</Glyph> },
  { format: 'bold', picture: <Glyph>B</Glyph> },
  { format: 'italic', picture: <Glyph isItalic>I</Glyph> },
  { format: 'bullets', picture: <Icon name="list" size={22} /> },
  { format: 'numbers', picture: <NumberedListIcon /> },
  { format: 'quote', picture: <Icon name="chatbox-ellipses-outline" size={21} /> },
  { format: 'link', picture: <Icon name="link" size={22} /> },
];

export function FormattingToolbar({ onFormat }: { onFormat: (format: Format) => void }) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" className="flex-row justify-between">
      {BUTTONS.map(({ format, picture }) => (
        <Pressable
          key={format}
          role="button"
          aria-label={t(`curation.articles.formats.${format}`)}
          onPress={() => onFormat(format)}
          className="h-11 w-11 items-center justify-center rounded-xl active:bg-inset"
        >
          {picture}
        </Pressable>
      ))}
    </View>
  );
}
