export interface Attribution {
  source: string;
  licence: string;
}

export const stateAttribution: Attribution = {
  source:
    'Local Government Directory and Bharatmaps (Government of India), collated by the DataMeet community; names from Unicode CLDR, © Unicode, Inc.',
  licence: 'CC0 1.0; names Unicode License v3',
};

export const districtAttribution: Attribution = {
  source:
    'Local Government Directory and Bharatmaps (Government of India), collated by the DataMeet community; Rajasthan adjusted with INDIAN-SHAPEFILES (datta07); names from Wikidata',
  licence: 'CC0 1.0; parts MIT',
};

export const habitatAttribution: Attribution = {
  source:
    'Ecoregions 2017 © RESOLVE (Dinerstein et al. 2017, doi:10.1093/biosci/bix014), clipped and simplified',
  licence: 'CC BY 4.0',
};

/** By the `source` property of a zone or a range. */
const attributionsBySource: Partial<Record<string, Attribution>> = {
  openstreetmap: {
    source: '© OpenStreetMap contributors (openstreetmap.org/copyright)',
    licence: 'ODbL 1.0',
  },
  moefcc_gatishakti: {
    source:
      'Ministry of Environment, Forest and Climate Change through PM GatiShakti, collated by the DataMeet community',
    licence: 'CC0 1.0',
  },
  moefcc_parivesh: {
    source:
      'Ministry of Environment, Forest and Climate Change through Parivesh, collated by the DataMeet community; adapted from Bharat Darshan (utkarshk24.github.io/bharat-darshan)',
    licence: 'CC0 1.0; compilation CC BY 4.0',
  },
  wikidata: { source: 'Wikidata', licence: 'CC0 1.0' },
  soib: {
    source: "State of India's Birds, © 2023 The SoIB Partnership, based on eBird observations",
    licence: 'MIT',
  },
  phylacine: {
    source: 'PHYLACINE 1.2.1 (Faurby et al. 2018, doi:10.1002/ecy.2443)',
    licence: 'CC0 1.0',
  },
  gard: {
    source:
      'Global Assessment of Reptile Distributions 1.1 (Roll et al. 2017, doi:10.5061/dryad.83s7k)',
    licence: 'CC0 1.0',
  },
};

export const UNSTATED_LICENCE = 'Not stated';

/** A feature's own `source` and `licence` properties take precedence over its file's default. */
export function getAttribution(
  { source, licence }: Partial<Attribution>,
  fileDefault: Attribution,
): Attribution {
  const attribution = source
    ? (attributionsBySource[source] ?? { source, licence: UNSTATED_LICENCE })
    : fileDefault;
  return { ...attribution, licence: licence ?? attribution.licence };
}
