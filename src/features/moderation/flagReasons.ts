import type { TFunction } from 'i18next';

import type { IconName } from '~/components/Icon';

export const FLAG_REASONS = [
  'wrong_species',
  'wrong_place',
  'sensitive',
  'inappropriate',
  'other',
] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];

export const FLAG_REASON_ICONS: Record<FlagReason, IconName> = {
  wrong_species: 'leaf-outline',
  wrong_place: 'location-outline',
  sensitive: 'shield-outline',
  inappropriate: 'ban-outline',
  other: 'chatbubble-ellipses-outline',
};

/** The API also accepts free text as a reason, which is shown as it was written. */
export function formatFlagReason(reason: string, t: TFunction): string {
  const code = FLAG_REASONS.find((candidate) => candidate === reason);
  return code ? t(`moderation.reasons.${code}`) : reason;
}
