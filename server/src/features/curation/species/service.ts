import type pg from 'pg';
import type { Queryable } from '../../../db/pool.js';
import { withTransaction } from '../../../db/transaction.js';
import { ApiError } from '../../../http/problems.js';
import { lockSpeciesTable } from '../../species/lockSpeciesTable.js';
import { nameLanguageSchema, type Species } from '../../species/schemas.js';
import {
  findEditableSpecies,
  findNameHolderId,
  insertSpecies,
  recordRename,
  setDisplayedName,
  updateSpecies,
  type CuratorField,
} from './queries.js';
import type { NewSpecies, SpeciesChange } from './schemas.js';

const CURATOR_FIELDS = [
  ['scientificName', 'classification'],
  ['kingdom', 'classification'],
  ['group', 'classification'],
  ['family', 'classification'],
  ['status', 'status'],
  ['isSensitive', 'sensitive'],
] as const;

async function getSpecies(database: Queryable, id: string): Promise<Species> {
  const species = await findEditableSpecies(database, id);
  if (!species) throw new ApiError('not_found', `No species has the id ${id}`);
  return species;
}

async function assertNameIsUnused(database: Queryable, scientificName: string, speciesId?: string) {
  const holderId = await findNameHolderId(database, scientificName);
  if (holderId && holderId !== speciesId) {
    throw new ApiError(
      'duplicate_species',
      `scientificName ${scientificName} is the name or a synonym of the species ${holderId}`,
    );
  }
}

/** Marks only the values that differ, so that reference loads keep the others up to date. */
async function applyChange(transaction: Queryable, stored: Species, change: SpeciesChange) {
  const { localNames = {}, ...fields } = change;
  const edited = { ...stored, ...fields };
  const changedFields: CuratorField[] = CURATOR_FIELDS.filter(
    ([property]) => edited[property] !== stored[property],
  ).map(([, field]) => field);

  if (edited.scientificName !== stored.scientificName) {
    await assertNameIsUnused(transaction, edited.scientificName, stored.id);
    await recordRename(transaction, stored, edited.scientificName);
  }
  for (const language of nameLanguageSchema.options) {
    const name = localNames[language];
    if (name === undefined || name === (stored.localNames[language] ?? null)) continue;
    await setDisplayedName(transaction, stored.id, language, name);
    changedFields.push(`names:${language}`);
  }
  if (changedFields.length > 0) await updateSpecies(transaction, edited, changedFields);
  return getSpecies(transaction, stored.id);
}

export function addSpecies(pool: pg.Pool, species: NewSpecies): Promise<Species> {
  return withTransaction(pool, async (transaction) => {
    await lockSpeciesTable(transaction);
    await assertNameIsUnused(transaction, species.scientificName);
    return applyChange(transaction, await insertSpecies(transaction, species), species);
  });
}

export function editSpecies(pool: pg.Pool, id: string, change: SpeciesChange): Promise<Species> {
  return withTransaction(pool, async (transaction) => {
    await lockSpeciesTable(transaction);
    return applyChange(transaction, await getSpecies(transaction, id), change);
  });
}
