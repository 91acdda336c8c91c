import { FONT_SIZES } from '~/theme/typography';

import { Text } from '../Text';

const AXIS_LABEL_STYLE = { fontSize: FONT_SIZES.caption, lineHeight: 18 };

/** A chart does not widen with the text size, so its labels keep theirs. */
export function AxisLabel({ text, className }: { text: string; className?: string }) {
  return (
    <Text
      variant="caption"
      tone="muted"
      allowFontScaling={false}
      className={className}
      style={AXIS_LABEL_STYLE}
    >
      {text}
    </Text>
  );
}
