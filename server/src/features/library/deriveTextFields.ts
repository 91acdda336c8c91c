import { lexer, type MarkedToken, type Token } from 'marked';
import { normalizeSearchText } from '../../lib/searchText.js';
import type { ArticleContent } from './schemas.js';

/** A low rate, because many readers read on a small screen or in their second language. */
const WORDS_PER_MINUTE = 150;
const MAX_SUMMARY_WORDS = 30;

/** The text that a reader sees: no markup and no link targets. */
function getPlainText(anyToken: Token): string {
  // Without extensions the lexer yields only its own token types.
  const token = anyToken as MarkedToken;
  switch (token.type) {
    case 'list':
      return token.items.map(getPlainText).join(' ');
    case 'list_item':
    case 'blockquote':
      return token.tokens.map(getPlainText).join(' ');
    case 'table':
      return [...token.header, ...token.rows.flat()]
        .map((cell) => cell.tokens.map(getPlainText).join(''))
        .join(' ');
    default:
      if ('tokens' in token && token.tokens) return token.tokens.map(getPlainText).join('');
      return 'text' in token ? token.text : ' ';
  }
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

function buildSummary(blocks: Token[]): string {
  const openingBlock = blocks.find((block) => block.type === 'paragraph') ?? blocks[0];
  const words = splitWords(openingBlock ? getPlainText(openingBlock) : '');
  const ellipsis = words.length > MAX_SUMMARY_WORDS ? '…' : '';
  return words.slice(0, MAX_SUMMARY_WORDS).join(' ') + ellipsis;
}

/** Computes the columns that let a list be served and searched without parsing Markdown. */
export function deriveTextFields({ title, bodyRich }: Pick<ArticleContent, 'title' | 'bodyRich'>) {
  const blocks = lexer(bodyRich);
  const bodyText = blocks.map(getPlainText).join(' ');
  return {
    summary: buildSummary(blocks),
    readingMinutes: Math.max(1, Math.ceil(splitWords(bodyText).length / WORDS_PER_MINUTE)),
    searchText: normalizeSearchText(`${title} ${bodyText}`),
  };
}
