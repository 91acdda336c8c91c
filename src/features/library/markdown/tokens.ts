import { lexer, type MarkedToken, type Token } from 'marked';

import { isWebUrl } from '~/adapters/dialogs/assertWebUrl';

export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  /** Always http or https. */
  url?: string;
}

type RunStyle = Omit<TextRun, 'text'>;

/** Without extensions the lexer yields only its own token types. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

export function parseMarkdown(markdown: string): Token[] {
  return lexer(markdown);
}

/**
 * Flattens inline tokens into styled text. HTML stays text, an image becomes a link to it and is
 * never loaded, and a link with a scheme other than http or https keeps only its text.
 */
export function listTextRuns(tokens: Token[], style: RunStyle = {}): TextRun[] {
  return narrowTokens(tokens).flatMap((token): TextRun[] => {
    switch (token.type) {
      case 'strong':
        return listTextRuns(token.tokens, { ...style, isBold: true });
      case 'em':
        return listTextRuns(token.tokens, { ...style, isItalic: true });
      case 'del':
        return listTextRuns(token.tokens, { ...style, isStruck: true });
      case 'codespan':
        return [{ ...style, text: token.text, isCode: true }];
      case 'link':
        return listTextRuns(token.tokens, { ...style, url: getWebUrl(token.href) });
      case 'image':
        return [{ url: getWebUrl(token.href), ...style, text: token.text || token.href }];
      case 'br':
        return [{ text: '\n' }];
      case 'text':
        return token.tokens ? listTextRuns(token.tokens, style) : [{ ...style, text: token.text }];
      case 'escape':
        return [{ ...style, text: token.text }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

function getWebUrl(href: string): string | undefined {
  return isWebUrl(href) ? href : undefined;
}
