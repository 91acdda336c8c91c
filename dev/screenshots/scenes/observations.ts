import type { AppDriver } from '../../browser/AppDriver';
import { chooseSpecies, openObservation } from '../observationSteps';
import type { Scene } from '../scene';

const FORM = { user: 'contributor', route: 'ObservationForm' };

const openOwnTiger = (app: AppDriver) =>
  openObservation(app, 'panthera-tigris', ({ isOwner }) => isOwner);

const openPublicBird = (app: AppDriver) =>
  openObservation(
    app,
    'birds',
    ({ isOwner, isObscured, photoKeys }) => !isOwner && !isObscured && photoKeys.length > 0,
  );

const MISSING_RECORD = { observationId: '00000000-0000-4000-8000-000000000000' };

export const scenes: Scene[] = [
  { name: 'form-new', ...FORM },
  {
    name: 'form-search',
    ...FORM,
    async steps(app) {
      await app.tap('observations.species.search');
      await app.fill('species.searchPlaceholder', 'hornbill');
    },
  },
  {
    name: 'form-filled',
    ...FORM,
    async steps(app) {
      await app.pickSamplePhotos('observations.photos.choose', 2, 'panthera-tigris');
      await app.tap('observations.photos.confirmAccept');
      await chooseSpecies(app, 'Panthera tigris');
    },
  },
  {
    name: 'form-photo-question',
    ...FORM,
    steps: (app) => app.pickSamplePhotos('observations.photos.choose', 1),
  },
  { name: 'form-unknown', ...FORM, steps: (app) => app.tap('observations.species.unknown') },
  {
    name: 'form-details',
    ...FORM,
    async steps(app) {
      await chooseSpecies(app, 'Azadirachta indica');
      await app.tap('observations.date.label');
      await app.tap('observations.lifeStage.label');
      await app.tap('observations.lifeStage.flowering');
      await app.tap('observations.localKnowledge.label');
      await app.scrollTo('observations.count.decrease');
    },
  },
  {
    name: 'form-sharing',
    ...FORM,
    async steps(app) {
      await app.tap('observations.sharing.label');
      await app.tap('observations.sharing.blur');
    },
  },
  {
    name: 'form-denied',
    route: 'ObservationForm',
    permissions: { location: 'blocked', camera: 'blocked' },
    steps: (app) => app.tap('observations.photos.take'),
  },
  {
    name: 'form-errors',
    isTransient: true,
    route: 'ObservationForm',
    permissions: { location: 'denied' },
    async steps(app) {
      await app.fill('observations.count.label', '0');
      await app.tap('common.save');
    },
  },
  {
    name: 'form-draft',
    route: 'ObservationForm',
    async steps(app) {
      await chooseSpecies(app, 'Pavo cristatus');
      await app.tap('common.back');
      await app.tap('navigation.newObservation');
    },
  },
  { name: 'camera', ...FORM, steps: (app) => app.tap('observations.photos.take') },
  { name: 'pin-picker', ...FORM, steps: (app) => app.tap('observations.location.move') },
  {
    name: 'pin-picker-outside-india',
    ...FORM,
    async steps(app) {
      await app.tap('observations.location.move');
      await app.fill('observations.location.latitude', '77.59');
      await app.fill('observations.location.longitude', '12.97');
    },
  },
  { name: 'detail-own', user: 'contributor', steps: openOwnTiger },
  {
    name: 'detail-queued',
    route: 'ObservationForm',
    isOffline: true,
    async steps(app) {
      await chooseSpecies(app, 'Pavo cristatus');
      await app.tap('common.save');
    },
  },
  { name: 'detail-public', steps: openPublicBird },
  {
    name: 'detail-obscured',
    steps: (app) =>
      openObservation(app, 'panthera-tigris', ({ photoKeys }) => photoKeys.length > 0),
  },
  {
    name: 'detail-photo-viewer',
    user: 'contributor',
    async steps(app) {
      await openOwnTiger(app);
      await app.tap('observations.photos.photo', { number: 1, total: 2 });
    },
  },
  {
    name: 'detail-facts',
    user: 'contributor',
    async steps(app) {
      await openObservation(app, 'plants', ({ localKnowledge }) => localKnowledge !== null);
      await app.scrollTo('observations.localKnowledge.label');
    },
  },
  {
    name: 'detail-loading',
    route: 'ObservationDetail',
    params: MISSING_RECORD,
    apiFault: { mode: 'stalled', path: '/observations' },
  },
  {
    name: 'detail-error',
    route: 'ObservationDetail',
    params: MISSING_RECORD,
    apiFault: { mode: 'failing', path: '/observations' },
  },
  { name: 'detail-unavailable', route: 'ObservationDetail', params: MISSING_RECORD },
  { name: 'detail-offline', route: 'ObservationDetail', params: MISSING_RECORD, isOffline: true },
];
