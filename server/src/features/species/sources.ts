/** The source of rows that a language model wrote. They never replace rows of another source. */
export const MODEL_SOURCE = 'model-labelled';

const WCVP = [
  'World Checklist of Vascular Plants, Royal Botanic Gardens, Kew',
  'CC BY 3.0',
] as const;
const MDD = ['Mammal Diversity Database, American Society of Mammalogists', 'MIT'] as const;

/** The credit and licence of the `source` values that the documented data sets use. */
export const KNOWN_SOURCES: Record<string, readonly [credit: string, licence: string | null]> = {
  alar: ['V. Krishna, Alar Kannada-English dictionary', 'ODbL 1.0'],
  amphibiaweb: ['AmphibiaWeb, University of California, Berkeley', 'CC BY 4.0'],
  curator: ['Vanika curators', null],
  fishbase: ['Froese and Pauly (eds.), FishBase', 'CC BY-NC 3.0'],
  gard: ['Roll et al. (2017), Global Assessment of Reptile Distributions', 'CC0'],
  'ibp-dictionaries': ['India Biodiversity Portal plant name dictionaries', null],
  ifb: ['IFB list of Indian butterflies', null],
  'inaturalist-kerala': ['iNaturalist community, Backyard Bioblitz Kerala', null],
  ioc: ['Gill, Donsker and Rasmussen (eds.), IOC World Bird List', 'CC BY'],
  iucn: ['The IUCN Red List of Threatened Species', 'CC BY 4.0'],
  mdd: MDD,
  'mdd-possible': MDD,
  [MODEL_SOURCE]: ['Written by a language model, not reviewed', null],
  'omw-wiktionary': ['Open Multilingual Wordnet', 'CC BY-SA'],
  openfauna: ['OpenFauna, from BirdNET and the IOC World Bird List', 'CC BY-SA 4.0'],
  'reptile-database': ['Uetz et al., The Reptile Database', null],
  sealifebase: ['Palomares and Pauly (eds.), SeaLifeBase', 'CC BY-NC 3.0'],
  soib: ["The SoIB Partnership, State of India's Birds", 'MIT'],
  squambase: ['Meiri (2024), SquamBase', null],
  'tree-species': ['Gerrit Balindt, tree-species', 'MIT'],
  wcvp: WCVP,
  'wcvp-east-himalaya': WCVP,
  wikidata: ['Wikidata', 'CC0'],
  wikispecies: ['Wikispecies contributors', 'CC BY-SA 4.0'],
  wiktionary: ['English Wiktionary contributors', 'CC BY-SA 3.0'],
  wordnet: ['Princeton WordNet 3.0', 'WordNet licence'],
};

/** An operator's own `source` value is its own credit. */
export function getSourceCredit(source: string): string {
  return KNOWN_SOURCES[source]?.[0] ?? source;
}

export function getSourceLicence(source: string): string | null {
  return KNOWN_SOURCES[source]?.[1] ?? null;
}
