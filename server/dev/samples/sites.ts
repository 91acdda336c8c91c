import type { Landscape } from '../illustrations/palettes.js';
import type { Community } from './communities.js';

export interface Site {
  name: string;
  lat: number;
  lng: number;
  /** In degrees; small enough that a land site stays on land and a sea site at sea. */
  radius: number;
  landscape: Landscape;
  communities: Community[];
  recordCount: number;
}

type SiteRow = [name: string, lat: number, lng: number, radius: number, recordCount: number];

function createSites(landscape: Landscape, communities: Community[], rows: SiteRow[]): Site[] {
  return rows.map(([name, lat, lng, radius, recordCount]) => {
    return { name, lat, lng, radius, landscape, communities, recordCount };
  });
}

export const sites: Site[] = [
  ...createSites(
    'forest',
    ['westernGhats', 'westernGhats', 'forest'],
    [
      ['Wayanad', 11.7, 76.12, 0.16, 220],
      ['Anamalai', 10.38, 76.97, 0.11, 170],
      ['Periyar', 9.47, 77.2, 0.11, 130],
      ['Silent Valley', 11.14, 76.43, 0.04, 60],
      ['Kodagu', 12.36, 75.78, 0.2, 90],
      ['Agumbe', 13.51, 75.1, 0.12, 60],
      ['Dandeli', 15.2, 74.58, 0.2, 70],
      ['Nilgiris', 11.42, 76.68, 0.12, 90],
    ],
  ),
  ...createSites(
    'forest',
    ['forest', 'forest', 'countryside'],
    [
      ['Bandipur', 11.76, 76.48, 0.08, 130],
      ['Nagarahole', 12.06, 76.18, 0.09, 90],
      ['Kanha', 22.28, 80.63, 0.12, 190],
      ['Tadoba', 20.26, 79.39, 0.1, 110],
      ['Ranthambore', 26.03, 76.49, 0.08, 130],
      ['Corbett', 29.54, 78.94, 0.1, 140],
      ['Similipal', 21.83, 86.36, 0.2, 70],
      ['Nallamala', 16.05, 78.85, 0.3, 50],
      ['Bastar', 18.9, 82.0, 0.3, 35],
      ['Palamau', 23.75, 84.2, 0.25, 35],
    ],
  ),
  ...createSites('grassland', ['gir', 'countryside'], [['Gir', 21.14, 70.8, 0.12, 100]]),
  ...createSites(
    'grassland',
    ['floodplain', 'floodplain', 'northEast'],
    [['Kaziranga', 26.66, 93.37, 0.07, 240]],
  ),
  ...createSites(
    'forest',
    ['northEast'],
    [
      ['Pakke', 27.05, 92.85, 0.14, 60],
      ['Khasi Hills', 25.5, 91.75, 0.16, 45],
      ['Dehing Patkai', 27.3, 95.5, 0.1, 35],
    ],
  ),
  ...createSites(
    'wetland',
    ['wetland'],
    [
      ['Keoladeo', 27.16, 77.52, 0.025, 210],
      ['Chilika', 19.86, 85.42, 0.06, 130],
      ['Nal Sarovar', 22.79, 72.03, 0.05, 80],
      ['Vedanthangal', 12.545, 79.856, 0.02, 60],
      ['Loktak', 24.54, 93.82, 0.05, 40],
      ['Harike', 31.15, 75.0, 0.06, 45],
      ['Kolleru', 16.63, 81.22, 0.08, 45],
      ['Kanwar Lake', 25.61, 86.14, 0.04, 30],
    ],
  ),
  ...createSites(
    'wetland',
    ['mangrove'],
    [
      ['Sundarbans', 22.08, 88.8, 0.08, 100],
      ['Bhitarkanika', 20.72, 86.87, 0.04, 45],
    ],
  ),
  ...createSites(
    'desert',
    ['desert'],
    [
      ['Thar', 26.6, 70.62, 0.16, 90],
      ['Tal Chhapar', 27.8, 74.44, 0.08, 45],
      ['Banni', 23.65, 69.7, 0.15, 50],
    ],
  ),
  ...createSites(
    'mountains',
    ['himalaya'],
    [
      ['Tirthan', 31.76, 77.6, 0.12, 80],
      ['Chopta', 30.48, 79.2, 0.15, 70],
      ['Dachigam', 34.13, 75.03, 0.08, 35],
    ],
  ),
  ...createSites('mountains', ['highPlateau'], [['Hemis', 33.9, 77.38, 0.2, 45]]),
  ...createSites(
    'forest',
    ['countryside'],
    [
      ['Bengaluru', 12.96, 77.59, 0.16, 230],
      ['Pune', 18.53, 73.84, 0.18, 140],
      ['Mumbai', 19.21, 72.92, 0.05, 110],
      ['Kolkata', 22.56, 88.38, 0.12, 80],
      ['Chennai', 12.99, 80.16, 0.07, 70],
    ],
  ),
  ...createSites(
    'grassland',
    ['countryside'],
    [
      ['Delhi', 28.57, 77.19, 0.15, 130],
      ['Hyderabad', 17.42, 78.42, 0.18, 80],
      ['Bhopal', 23.24, 77.38, 0.16, 45],
      ['Lucknow', 26.85, 80.95, 0.2, 45],
    ],
  ),
  ...createSites(
    'reef',
    ['reef'],
    [
      ['Gulf of Mannar', 9.08, 78.92, 0.07, 70],
      ['Ritchie’s Archipelago', 11.9, 93.15, 0.06, 70],
      ['Kavaratti', 10.57, 72.57, 0.04, 45],
      ['Netrani', 14.02, 74.28, 0.04, 30],
    ],
  ),
];

export function getSite(name: string): Site {
  const site = sites.find((candidate) => candidate.name === name);
  if (!site) throw new Error(`no sample site has the name ${name}`);
  return site;
}
