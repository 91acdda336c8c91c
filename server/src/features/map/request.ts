import type { Viewer } from '../../visibility/viewer.js';
import type { ObservationFilter } from '../observations/schemas.js';
import type { Grid } from './grid.js';

export interface MapRequest {
  viewer: Viewer;
  grid: Grid;
  filter: Omit<ObservationFilter, 'bbox'>;
  now: Date;
}
