import type { Schemas } from '~/api/schemas';
import { IconTile } from '~/components/IconTile';

const KIND_TILES = {
  state: { icon: 'map-outline', tone: 'neutral' },
  district: { icon: 'map-outline', tone: 'neutral' },
  habitat: { icon: 'leaf-outline', tone: 'warning' },
  zone: { icon: 'shield-checkmark-outline', tone: 'success' },
} as const;
const WETLAND_TILE = { icon: 'water-outline', tone: 'info' } as const;

export function AreaIcon({ area, size }: { area: Schemas['AreaSummary']; size?: number }) {
  return (
    <IconTile
      {...(area.zoneType === 'wetland' ? WETLAND_TILE : KIND_TILES[area.kind])}
      size={size}
    />
  );
}
