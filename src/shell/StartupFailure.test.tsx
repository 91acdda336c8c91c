import { renderAsync, screen } from '@testing-library/react-native';

import { createI18n } from '~/i18n/createI18n';

import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { StartupFailure } from './StartupFailure';

test('a start that fails on a full phone names the cause', async () => {
  const [adapters, i18n] = [await createFakeAdapters(), await createI18n('en')];
  const error = new Error('database or disk is full');

  await renderAsync(
    <StartupFailure adapters={adapters} error={error} i18n={i18n} onRetry={jest.fn()} />,
  );

  expect(screen.getByText(i18n.t('errors.phone_storage_full'))).toBeOnTheScreen();
});
