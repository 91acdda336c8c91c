import bundledLabels from '../../assets/map/place-labels.json';
import type { Language } from './languages';

/** Translates an English state name. A name that the base map lacks is returned unchanged. */
export function getStateName(englishName: string, language: Language): string {
  const label = bundledLabels.labels.find(
    ({ kind, names }) => kind === 'state' && names.en === englishName,
  );
  return label?.names[language] ?? englishName;
}
