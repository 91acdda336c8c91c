import type { Geometry } from 'geojson';

import type { Schemas } from '~/api/schemas';

/** An annotation as the map needs it. One that is obscured for this viewer has no title or note. */
export interface MapAnnotation {
  id: string;
  geometry: Geometry;
  category: Schemas['AnnotationInput']['category'];
  title: string | null;
  note: string | null;
  isObscured: boolean;
}

/** Something on the map that has a detail sheet. */
export type MapItem =
  | { kind: 'record'; id: string }
  | { kind: 'area'; area: Schemas['Area'] }
  | { kind: 'range'; speciesId: string; range: Schemas['SpeciesRange'] }
  | { kind: 'obis'; occurrence: Schemas['ObisOccurrence']; credit: string }
  | { kind: 'annotation'; annotation: MapAnnotation };
