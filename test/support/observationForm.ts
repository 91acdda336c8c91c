import { act, fireEventAsync } from '@testing-library/react-native';

import { listOwnRecords } from '~/db/recordQueries';
import type { OwnObservation } from '~/db/recordTypes';
import type { Coordinates } from '~/lib/geoJson';

import type { RenderedApp } from './renderApp';
import { fillField, pressButton } from './screenActions';

export async function chooseSpecies(app: RenderedApp, scientificName: string): Promise<void> {
  await pressButton(app, app.t('observations.species.search'));
  await fillField(app, app.t('species.searchPlaceholder'), scientificName);
  await fireEventAsync.press(await app.findByText(scientificName));
  await app.findByText(app.t('observations.species.change'));
}

/** `photoNumber` is the position that the new photo takes, from 1. */
export async function takePhoto(app: RenderedApp, photoNumber = 1): Promise<void> {
  await pressButton(app, app.t('observations.photos.take'));
  await pressButton(app, app.t('observations.camera.shutter'));
  await app.findByLabelText(app.t('observations.photos.remove', { number: photoNumber }));
}

export async function chooseDate(app: RenderedApp, date: Date): Promise<void> {
  await pressButton(app, app.t('observations.date.label'));
  await pressButton(app, new RegExp(`^${app.t('observations.detail.date')}, `));
  await act(async () => app.adapters.dateTimePicker.getOpenPicker().onConfirm(date));
}

/** Taps the map of the pin picker, which the button named `buttonName` opens. */
export async function placePin(
  app: RenderedApp,
  buttonName: string,
  position: Coordinates,
): Promise<void> {
  await pressButton(app, buttonName);
  const map = await app.findByLabelText(app.t('observations.location.pickerHint'));
  await fireEventAsync(map, 'mapPress', [position.lng, position.lat]);
  await pressButton(app, app.t('observations.location.confirm'));
}

/** Saves the form and waits for the record's detail screen. */
export async function saveForm(app: RenderedApp): Promise<void> {
  await pressButton(app, app.t('common.save'));
  await app.findByRole('button', { name: app.t('common.edit') });
}

export async function listStoredObservations({ services }: RenderedApp): Promise<OwnObservation[]> {
  const { accountId } = services.session.store.getState();
  const records = await listOwnRecords(services.database, accountId, { limit: 100 });
  return records.filter((record) => record.kind === 'observation');
}
