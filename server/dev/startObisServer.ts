import { once } from 'node:events';
import express from 'express';
import { getLoopbackPort } from './getLoopbackPort.js';
import { createRandom } from './random.js';

const OCCURRENCES_PER_SEA_AREA = 45;

/** West, south, east and north of rectangles that lie wholly at sea. */
const SEA_AREAS = [
  [68.2, 19.2, 72.2, 20.5],
  [71.6, 15.2, 72.8, 18.2],
  [73.2, 12.4, 74.3, 14.0],
  [72.6, 8.6, 75.6, 11.0],
  [78.3, 8.0, 79.3, 8.8],
  [80.5, 10.6, 81.8, 15.2],
  [83.6, 15.8, 85.6, 17.6],
  [87.2, 19.2, 89.0, 21.0],
  [93.2, 10.0, 93.7, 13.2],
] as const;

const SCIENTIFIC_NAMES = [
  'Rastrelliger kanagurta',
  'Sardinella longiceps',
  'Lepidochelys olivacea',
  'Penaeus monodon',
  'Chelonia mydas',
  'Stenella longirostris',
  'Thunnus albacares',
  'Sphyrna lewini',
  'Rhincodon typus',
  'Balaenoptera musculus',
];

function generateOccurrences() {
  const random = createRandom('obis');
  const occurrences = SEA_AREAS.flatMap(([west, south, east, north]) =>
    Array.from({ length: OCCURRENCES_PER_SEA_AREA }, () => {
      const year = random.getInteger(1995, 2024);
      return {
        id: random.getUuid(),
        scientificName: random.pickSkewedItem(SCIENTIFIC_NAMES),
        decimalLongitude: Number(random.getNumber(west, east).toFixed(4)),
        decimalLatitude: Number(random.getNumber(south, north).toFixed(4)),
        eventDate: random.pickItem([`${year}-03-14`, `${year}-11-02T06:30:00Z`, `${year}`]),
        datasetName: 'Sample data, not from OBIS',
      };
    }),
  );
  return occurrences.toSorted((a, b) => a.id.localeCompare(b.id));
}

/** Starts a stand-in for OBIS's `/v3/occurrence` on a free loopback port; returns its base URL. */
export async function startObisServer(): Promise<string> {
  const occurrences = generateOccurrences();
  const app = express().get('/v3/occurrence', (request, response) => {
    const parameters = new URL(request.url, 'http://127.0.0.1').searchParams;
    // The adapter's rectangle starts at the south-west corner; its third corner is the north-east.
    const [west = 0, south = 0, , , east = 0, north = 0] =
      parameters
        .get('geometry')
        ?.match(/-?[\d.]+/g)
        ?.map(Number) ?? [];
    const matches = occurrences.filter(
      ({ decimalLongitude: lng, decimalLatitude: lat }) =>
        lng >= west && lng <= east && lat >= south && lat <= north,
    );
    const size = Number(parameters.get('size') ?? 10);
    response.json({ total: matches.length, results: matches.slice(0, size) });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${getLoopbackPort(server)}/v3`;
}
