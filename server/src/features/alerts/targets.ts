// What a notification (alias `n`) may say about its target: public values, as they are now. The
// inbox and the pushes both read this, and it names each field, so nothing else can reach them.
import sql from 'sql-template-tag';
import { publicScope } from '../../visibility/scopes.js';
import { selectAreaJson, selectSpeciesJson } from './fragments.js';

const observationSource = sql`
  FROM observations AS o WHERE o.id = n.observation_id AND ${publicScope.condition}`;
const importSource = sql`
  FROM observations AS o WHERE o.id = ANY (n.imported_ids) AND ${publicScope.condition}`;
const newsSource = sql`FROM articles WHERE articles.id = n.article_id AND articles.is_published`;

/** Whether `targetJson` is not NULL, without the cost of building it. */
export const hasTarget = sql`(
  EXISTS (SELECT ${observationSource}) OR EXISTS (SELECT ${importSource})
  OR EXISTS (SELECT ${newsSource}))`;

// A summary lists no record and gives only a coarse box. Otherwise the exact records of a file
// would name the observer of its obscured ones.
export const targetJson = sql`CASE n.kind
  WHEN 'observation' THEN (
    SELECT json_build_object(
      'kind', n.kind, 'id', o.id, 'species', ${selectSpeciesJson(sql`o.species_key`)},
      'freeTextName', o.free_text_name, 'observedOn', o.observed_on, 'isObscured', o.is_obscured,
      'photoKey', (SELECT media_key FROM observation_photos WHERE observation_id = o.id
                   ORDER BY photo_index LIMIT 1),
      'area', ${selectAreaJson(sql`n.area_id`)})
    ${observationSource})
  WHEN 'import' THEN (
    SELECT json_build_object(
      'kind', n.kind, 'recordCount', count(*), 'species', ${selectSpeciesJson(sql`n.species_key`)},
      'area', ${selectAreaJson(sql`n.area_id`)},
      'bbox', ARRAY[round(min(o.public_lng_e6) / 1e6, 1) - 0.05,
                    round(min(o.public_lat_e6) / 1e6, 1) - 0.05,
                    round(max(o.public_lng_e6) / 1e6, 1) + 0.05,
                    round(max(o.public_lat_e6) / 1e6, 1) + 0.05])
    ${importSource} HAVING count(*) > 0)
  WHEN 'news' THEN (
    SELECT json_build_object('kind', n.kind, 'id', articles.id, 'title', title, 'topic', topic)
    ${newsSource})
  END`;
