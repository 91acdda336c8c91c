import type { ColorName } from '~/theme/colors';

/** The tinted fill and the matching text colour of badges, notices and icon tiles. */
export const STATUS_TONES = {
  neutral: { fillClassName: 'bg-inset', textTone: 'secondary' },
  success: { fillClassName: 'bg-brand-soft', textTone: 'brand' },
  info: { fillClassName: 'bg-link-soft', textTone: 'link' },
  warning: { fillClassName: 'bg-warning-soft', textTone: 'warning' },
  danger: { fillClassName: 'bg-danger-soft', textTone: 'danger' },
} satisfies Record<string, { fillClassName: string; textTone: ColorName }>;

export type StatusTone = keyof typeof STATUS_TONES;
