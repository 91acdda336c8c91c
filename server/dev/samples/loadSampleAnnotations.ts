import sql from 'sql-template-tag';
import { upsertAnnotation } from '../../src/features/annotations/queries.js';
import type { AnnotationInput } from '../../src/features/annotations/schemas.js';
import { DAY_MS } from '../../src/lib/dates.js';
import { reserveChangeVersions } from '../../src/records/changeVersions.js';
import type { DataContext } from '../loadDataSets.js';
import { createRandom } from '../random.js';
import { ensureAccount, testLogins } from '../testLogins.js';
import { parsePositions, parseRing } from './parsePositions.js';

interface SampleAnnotation extends Pick<
  AnnotationInput,
  'title' | 'note' | 'category' | 'sharing' | 'geometry' | 'blurLocation'
> {
  login: keyof typeof testLogins;
}

const annotations: SampleAnnotation[] = [
  {
    login: 'contributor',
    title: 'Spring below the ridge',
    note: 'Still flows in April. Deer come at dusk.',
    category: 'water_source',
    sharing: 'open',
    geometry: { type: 'Point', coordinates: [76.0921, 11.6874] },
  },
  {
    login: 'contributor',
    title: 'Village grove',
    note: 'Old fig trees around a shrine. No wood is taken.',
    category: 'sacred_grove',
    sharing: 'open',
    blurLocation: true,
    geometry: {
      type: 'Polygon',
      coordinates: [
        parseRing('76.131 11.742,76.137 11.745,76.142 11.741,76.139 11.735,76.133 11.736'),
      ],
    },
  },
  {
    login: 'contributor',
    title: 'Morning bird walk',
    note: 'About an hour at a slow pace.',
    category: 'other',
    sharing: 'private',
    geometry: {
      type: 'LineString',
      coordinates: parsePositions(
        '77.583 12.953,77.586 12.951,77.589 12.948,77.586 12.945,77.583 12.946',
      ),
    },
  },
  {
    login: 'secondContributor',
    title: 'Reed bed',
    note: 'Weavers nest here in the monsoon.',
    category: 'habitat',
    sharing: 'open',
    geometry: {
      type: 'Polygon',
      coordinates: [
        parseRing('77.578 13.048,77.584 13.051,77.591 13.048,77.589 13.044,77.581 13.044'),
      ],
    },
  },
  {
    login: 'secondContributor',
    title: 'Lantana spreading',
    note: 'Dense along both sides of the track.',
    category: 'threat',
    sharing: 'open',
    blurLocation: true,
    geometry: {
      type: 'LineString',
      coordinates: parsePositions('76.52 11.74,76.535 11.732,76.548 11.735'),
    },
  },
];

export async function loadSampleAnnotations({ dependencies, transaction }: DataContext) {
  for (const [index, { login, ...annotation }] of annotations.entries()) {
    const id = createRandom(annotation.title).getUuid();
    const userId = await ensureAccount(transaction, testLogins[login]);
    await upsertAnnotation(transaction, {
      blurLocation: false,
      ...annotation,
      id,
      userId,
      projectId: null,
      updatedAt: new Date(dependencies.clock.now().getTime() - (index + 1) * 3 * DAY_MS),
      appliedEditIds: [],
      changeVersion: await reserveChangeVersions(transaction, userId),
    });
    await transaction.query(sql`UPDATE annotations SET is_sample = true WHERE id = ${id}`);
  }
}
