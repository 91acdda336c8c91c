export interface DetailLevel {
  geometryColumn: 'country_geometry' | 'state_geometry' | 'district_geometry' | 'geometry';
  decimalCount: number;
  /** Smaller areas would cover about two pixels at most. Zero includes point-only zones. */
  minimumAreaKm2: number;
}

export const FULL_DETAIL: DetailLevel = {
  geometryColumn: 'geometry',
  decimalCount: 5,
  minimumAreaKm2: 0,
};

export function getDetailLevel(zoom: number): DetailLevel {
  if (zoom < 6) return { geometryColumn: 'country_geometry', decimalCount: 2, minimumAreaKm2: 100 };
  if (zoom < 8) return { geometryColumn: 'state_geometry', decimalCount: 3, minimumAreaKm2: 5 };
  if (zoom < 10) return { geometryColumn: 'district_geometry', decimalCount: 4, minimumAreaKm2: 0 };
  return FULL_DETAIL;
}
