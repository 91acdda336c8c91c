import type { RedListStatus } from '~/lib/species';

const DARK_TEXT = '#1F2937';

/** The IUCN Red List's own colours, the same in light and dark. */
export const RED_LIST_COLORS: Record<RedListStatus, { fill: string; text: string }> = {
  CR: { fill: '#B53523', text: '#FFFFFF' },
  EN: { fill: '#E48B47', text: DARK_TEXT },
  VU: { fill: '#F6CB47', text: DARK_TEXT },
  NT: { fill: '#9FC040', text: DARK_TEXT },
  LC: { fill: '#6EBA3F', text: DARK_TEXT },
  DD: { fill: '#C3C3C3', text: DARK_TEXT },
  NE: { fill: '#E5E5E5', text: DARK_TEXT },
};
