import escape from 'lodash/escape';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | false | undefined | Content[];

function serialize(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(serialize).join('');
  return typeof content === 'object' ? content.source : escape(String(content));
}

/** A template tag that escapes every interpolated string, so users' text stays text. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serialize(contents[index])).join(''),
  };
}
