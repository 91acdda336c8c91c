import type { Dependencies } from '../../src/dependencies.js';
import { storePhoto } from '../../src/features/media/service.js';
import type { NewObservation } from '../../src/features/observations/bulkInsert.js';
import { palettesByLandscape, type Landscape } from '../illustrations/palettes.js';
import { renderIllustration, type Illustration } from '../illustrations/renderIllustration.js';
import { createRandom, type Random } from '../random.js';
import type { SampleSpecies } from './sampleSpecies.js';

const ATTRIBUTION = {
  credit: 'Sample illustration; silhouettes from game-icons.net',
  licence: 'CC-BY-3.0',
};
/** Other subjects have one variant per landscape, because each image adds to the load time. */
const FREQUENT_SUBJECTS = ['birds', 'plants', 'none'];
const HOOFED_FAMILIES = ['Cervidae', 'Bovidae', 'Moschidae'];
const PAWED_FAMILIES = ['Felidae', 'Canidae', 'Ursidae'];

export interface SampleObservation extends NewObservation {
  illustrations: Illustration[];
}

/** The mammal silhouette is a paw print and the reptile a lizard, which would misdescribe the others. */
function getSubject({ group, family }: SampleSpecies, landscape: Landscape): string {
  if (HOOFED_FAMILIES.includes(family ?? '')) return 'deer';
  if (group === 'mammals' && !PAWED_FAMILIES.includes(family ?? '')) return 'none';
  return group === 'reptiles' && landscape === 'reef' ? 'none' : group;
}

/** The first illustration shows the species' group, and any second one its landscape. */
export function pickIllustrations(
  random: Random,
  species: SampleSpecies | undefined,
  landscape: Landscape,
  count: number,
): Illustration[] {
  const variantCount = palettesByLandscape[landscape].length;
  const subject = species ? getSubject(species, landscape) : 'none';
  const variantSource = FREQUENT_SUBJECTS.includes(subject) ? random : createRandom(subject);
  const firstVariant = variantSource.getInteger(0, variantCount - 1);
  return Array.from({ length: count }, (_, index) => ({
    subject: index === 0 ? subject : 'none',
    landscape,
    variant: (firstVariant + index) % variantCount,
  }));
}

/** Stores each distinct illustration once, and returns the observations with their photo keys. */
export async function storeIllustrations(
  dependencies: Dependencies,
  uploaderId: string,
  observations: SampleObservation[],
): Promise<NewObservation[]> {
  const photoKeysByName = new Map<string, Promise<string>>();
  function getPhotoKey(illustration: Illustration): Promise<string> {
    const name = JSON.stringify(illustration);
    const photoKey =
      photoKeysByName.get(name) ??
      renderIllustration(illustration).then((image) =>
        storePhoto(dependencies, uploaderId, image, ATTRIBUTION),
      );
    photoKeysByName.set(name, photoKey);
    return photoKey;
  }

  return Promise.all(
    observations.map(async ({ illustrations, ...observation }) => ({
      ...observation,
      photoKeys: await Promise.all(illustrations.map(getPhotoKey)),
    })),
  );
}
