/** Font sizes before the user's text size setting. */
export const FONT_SIZES = {
  display: 28,
  title: 24,
  heading: 18,
  body: 16,
  small: 14,
  caption: 12,
};

export type TextVariant = keyof typeof FONT_SIZES;

export type FontWeight = 'regular' | 'semibold';

/** Leaves room for the vowel signs above and below Indic letters. */
export const LINE_HEIGHT_RATIO = 1.5;

/** The largest system text size that the app follows, on top of its own setting. */
export const MAX_SYSTEM_FONT_SCALE = 2;

/** `sizeRatio` evens out a font whose letters are larger and wider than the others at one size. */
const SCRIPT_FONTS = [
  // U+0964 and U+0965 are left out: these full stops are shared by several scripts.
  { family: 'NotoSansDevanagari', pattern: /[\u0904-\u0939]/ },
  { family: 'NotoSansBengali', pattern: /[\u0985-\u09EF]/ },
  { family: 'NotoSansGujarati', pattern: /[\u0A85-\u0AEF]/ },
  { family: 'NotoSansOriya', pattern: /[\u0B05-\u0B6F]/ },
  { family: 'NotoSansTamil', pattern: /[\u0B85-\u0BEF]/, sizeRatio: 0.88 },
  { family: 'NotoSansTelugu', pattern: /[\u0C05-\u0C6F]/ },
  { family: 'NotoSansKannada', pattern: /[\u0C85-\u0CEF]/ },
  { family: 'NotoSansMalayalam', pattern: /[\u0D05-\u0D6F]/, sizeRatio: 0.9 },
];

const ITALIC_FONT_FAMILY = 'NotoSans_400Regular_Italic';

function findScriptFont(text: string) {
  return SCRIPT_FONTS.find(({ pattern }) => pattern.test(text));
}

/**
 * Chooses the font by the script of `text`, not by the interface language, because names and notes
 * come in any script. Each Indic font has Latin letters too. Only Latin has an italic.
 */
export function getFontFamily(text: string, weight: FontWeight, isItalic = false): string {
  const scriptFont = findScriptFont(text);
  if (isItalic && !scriptFont) return ITALIC_FONT_FAMILY;
  const family = scriptFont?.family ?? 'NotoSans';
  return `${family}_${weight === 'semibold' ? '600SemiBold' : '400Regular'}`;
}

/** The size of `text` at the user's `textScale`. It is never below the size of a caption. */
export function getFontSize(text: string, variant: TextVariant, textScale: number): number {
  const sizeRatio = findScriptFont(text)?.sizeRatio ?? 1;
  // Larger text grows by as many points as body text, so that a long title still fits.
  const growth = Math.min(FONT_SIZES[variant], FONT_SIZES.body) * (textScale - 1);
  return Math.max(FONT_SIZES.caption, (FONT_SIZES[variant] + growth) * sizeRatio);
}
