import type { Schemas } from '~/api/schemas';
import type { IconName } from '~/components/Icon';

export const TOPIC_ICONS: Record<Schemas['ArticleTopic'], IconName> = {
  recording: 'create-outline',
  data_rights: 'shield-checkmark-outline',
  local_knowledge: 'people-outline',
  wildlife: 'paw-outline',
  forests: 'leaf-outline',
  wetlands: 'water-outline',
  invasive_species: 'warning-outline',
  policy: 'business-outline',
};
