export interface Selection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: Selection;
}

export type Format = 'heading' | 'bold' | 'italic' | 'bullets' | 'numbers' | 'quote' | 'link';

const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*>]|\d+\.) /;
const LINK_SCHEME = 'https://';

function replaceRange(text: string, { start, end }: Selection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Markdown ignores a marker that has a space on its inner side. */
function trimSelection({ text, selection }: EditorText): Selection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

function toggleMarker(editorText: EditorText, marker: string): EditorText {
  const { text } = editorText;
  const { start, end } = trimSelection(editorText);
  const selectedText = text.slice(start, end);
  const isMarked = text.endsWith(marker, start) && text.startsWith(marker, end);
  const shift = isMarked ? -marker.length : marker.length;
  return {
    text: isMarked
      ? replaceRange(text, { start: start + shift, end: end - shift }, selectedText)
      : replaceRange(text, { start, end }, marker + selectedText + marker),
    selection: { start: start + shift, end: end + shift },
  };
}

/** Replaces the prefix of each selected line, or removes it when all of them have this one. */
function togglePrefix({ text, selection }: EditorText, getPrefix: (index: number) => string) {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', selection.end);
  const end = lineBreakIndex === -1 ? text.length : lineBreakIndex;
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const replacement = lines
    .map(
      (line, index) => (hasPrefix ? '' : getPrefix(index)) + line.replace(LINE_PREFIX_PATTERN, ''),
    )
    .join('\n');
  const cursor = start + replacement.length;
  return {
    text: replaceRange(text, { start, end }, replacement),
    selection: { start: cursor, end: cursor },
  };
}

/** Selects the address, so that a pasted one replaces it. Without a label, the cursor goes there. */
function insertLink(editorText: EditorText): EditorText {
  const range = trimSelection(editorText);
  const label = editorText.text.slice(range.start, range.end);
  const opening = `[${label}](`;
  const addressStart = range.start + opening.length;
  return {
    text: replaceRange(editorText.text, range, `${opening}${LINK_SCHEME})`),
    selection: label
      ? { start: addressStart, end: addressStart + LINK_SCHEME.length }
      : { start: range.start + 1, end: range.start + 1 },
  };
}

export function applyFormat(editorText: EditorText, format: Format): EditorText {
  switch (format) {
    case 'bold':
      return toggleMarker(editorText, '**');
    case 'italic':
      return toggleMarker(editorText, '_');
    case 'heading':
      return togglePrefix(editorText, () => '## ');
    case 'bullets':
      return togglePrefix(editorText, () => '- ');
    case 'numbers':
      return togglePrefix(editorText, (index) => `${index + 1}. `);
    case 'quote':
      return togglePrefix(editorText, () => '> ');
    case 'link':
      return insertLink(editorText);
  }
}
