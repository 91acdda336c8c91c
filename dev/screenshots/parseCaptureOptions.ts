import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '~/lib/languages';

const USAGE = `Usage: npm run capture:screenshots -- DIRECTORY [options]
  --scene REGEXP      scenes whose name matches (default: all)
  --language LIST     default: en,hi
  --theme LIST        default: light,dark
  --size LIST         WIDTHxHEIGHT, default: 390x844
  --text-scale LIST   default: 1
  --variant LIST      LANGUAGE:THEME[:SIZE[:TEXT_SCALE]], in place of the four lists
  --pixel-ratio N     default: 1
  --axe               also report serious and critical accessibility violations
  --preview-url URL   use a running preview (default: PREVIEW_URL, or start one)
  --api-url URL       use a running development server (default: API_URL, or start one)`;

const variantSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(['light', 'dark']),
  size: z
    .string()
    .regex(/^\d+x\d+$/)
    .default('390x844'),
  textScale: z.coerce.number().positive().default(1),
});

const optionsSchema = z.object({
  outputDirectory: z.string(),
  scenePattern: z.string().transform((source) => new RegExp(source)),
  variants: z.array(variantSchema),
  pixelRatio: z.coerce.number().positive(),
  runsAxe: z.boolean(),
  previewUrl: z.url().optional(),
  apiUrl: z.url().optional(),
});

export type Variant = z.infer<typeof variantSchema>;
export type CaptureOptions = z.infer<typeof optionsSchema>;

/** Returns every way to take one item from each comma-separated list. */
function combineLists(lists: string[]): string[][] {
  return lists.reduce<string[][]>(
    (combinations, list) =>
      combinations.flatMap((items) => list.split(',').map((item) => [...items, item])),
    [[]],
  );
}

export function parseCaptureOptions(commandArguments: string[]): CaptureOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      scene: { type: 'string', default: '' },
      language: { type: 'string', default: 'en,hi' },
      theme: { type: 'string', default: 'light,dark' },
      size: { type: 'string', default: '390x844' },
      'text-scale': { type: 'string', default: '1' },
      variant: { type: 'string' },
      'pixel-ratio': { type: 'string', default: '1' },
      axe: { type: 'boolean', default: false },
      'preview-url': { type: 'string' },
      'api-url': { type: 'string' },
    },
  });
  const variantFields =
    values.variant?.split(',').map((variant) => variant.split(':')) ??
    combineLists([values.language, values.theme, values.size, values['text-scale']]);

  const result = optionsSchema.safeParse({
    outputDirectory: positionals[0],
    scenePattern: values.scene,
    variants: variantFields.map(([language, theme, size, textScale]) => ({
      language,
      theme,
      size,
      textScale,
    })),
    pixelRatio: values['pixel-ratio'],
    runsAxe: values.axe,
    previewUrl: values['preview-url'] ?? process.env.PREVIEW_URL,
    apiUrl: values['api-url'] ?? process.env.API_URL,
  });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  }
  return result.data;
}
