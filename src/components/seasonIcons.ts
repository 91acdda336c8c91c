import type { Season } from '~/lib/dates';

import type { IconName } from './Icon';

export const SEASON_ICONS: Record<Season, IconName> = {
  winter: 'snow-outline',
  summer: 'sunny-outline',
  monsoon: 'rainy-outline',
  post_monsoon: 'partly-sunny-outline',
};
