import type { Token } from 'marked';

import { Text, type TextProps } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useTheme } from '~/theme/ThemeProvider';

import { listTextRuns, type TextRun } from './tokens';

type Props = Pick<TextProps, 'variant' | 'weight' | 'role' | 'className'> & { tokens: Token[] };

function getDecoration({ url, isStruck }: TextRun) {
  if (isStruck) return 'line-through';
  return url ? 'underline' : 'none';
}

/** Each run is its own Text, so that it gets the font of its script and weight. */
export function InlineText({ tokens, variant, weight, ...props }: Props) {
  const { colors } = useTheme();
  const { dialogs } = useAdapters();
  const runAction = useReportedAction();

  function renderRun(run: TextRun, index: number) {
    const { text, url, isBold, isItalic, isCode } = run;
    const tone = isBold || weight ? 'primary' : 'secondary';
    return (
      <Text
        key={index}
        variant={variant}
        weight={isBold ? 'semibold' : weight}
        isItalic={isItalic}
        tone={url ? 'link' : tone}
        role={url ? 'link' : undefined}
        onPress={url ? () => runAction(() => dialogs.openUrl(url)) : undefined}
        style={{
          textDecorationLine: getDecoration(run),
          backgroundColor: isCode ? colors.inset : undefined,
        }}
      >
        {text}
      </Text>
    );
  }

  return (
    <Text variant={variant} {...props}>
      {listTextRuns(tokens).map(renderRun)}
    </Text>
  );
}
