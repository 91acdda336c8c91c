import sql from 'sql-template-tag';
import { insertObservations } from '../../src/features/observations/bulkInsert.js';
import type { DataContext } from '../loadDataSets.js';
import { ensureAccount } from '../testLogins.js';
import { generateObservations } from './generateObservations.js';
import { storeIllustrations } from './illustrations.js';
import { createSpeciesLookup } from './sampleSpecies.js';

const OBSERVER_COUNT = 24;

function describeObserver(index: number) {
  return {
    email: `sample-observer-${index + 1}@example.org`,
    displayName: `Sample observer ${index + 1}`,
  };
}

export async function loadSampleObservations({ dependencies, transaction }: DataContext) {
  const { database, clock } = dependencies;
  const getSpecies = await createSpeciesLookup(transaction);
  // One uploader for all observers keeps the number of images, and so the load time, small.
  const uploaderId = await ensureAccount(database, describeObserver(0));
  const observations = await storeIllustrations(
    dependencies,
    uploaderId,
    generateObservations(getSpecies, clock.now()),
  );

  for (let observerIndex = 0; observerIndex < OBSERVER_COUNT; observerIndex++) {
    const observerId = await ensureAccount(database, describeObserver(observerIndex));
    const ownObservations = observations.filter(
      (_, index) => index % OBSERVER_COUNT === observerIndex,
    );
    await insertObservations(transaction, observerId, ownObservations, clock.now());
  }
  await transaction.query('ANALYZE observations');
}

/** The job that removes unattached photos deletes the illustrations later. */
export async function removeSampleObservations({ transaction }: DataContext): Promise<void> {
  await transaction.query(sql`
    DELETE FROM observations USING users
    WHERE users.id = user_id AND is_sample AND email LIKE 'sample-observer-%'`);
}
