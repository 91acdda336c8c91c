import { fireEvent, waitFor } from '@testing-library/react-native';

import type { Schemas } from '~/api/schemas';

import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function publishArticle(overrides: Partial<Schemas['ArticleInput']> = {}) {
  const curator = await server.signIn('curator@example.org');
  const params = { path: { id: crypto.randomUUID() } };
  const body = { kind: 'news', topic: 'wetlands', lang: 'en', isPublished: true } as const;
  await curator.api.PUT('/articles/{id}', {
    params,
    body: { ...body, title: 'Heron count', bodyRich: 'Meet at dawn.', ...overrides },
  });
  return {
    params: { articleId: params.path.id },
    deleteArticle: () => curator.api.DELETE('/articles/{id}', { params }),
  };
}

test('a guide that is found and saved can be read offline after a restart', async () => {
  const app = await renderApp({ server, route: 'Library', language: 'hi' });
  fireEvent.changeText(await app.findByLabelText(app.t('library.searchPlaceholder')), 'जलकुंभी');
  fireEvent.press(await app.findByText('चार आक्रामक पौधों को पहचानें'));
  fireEvent.press(await app.findByLabelText(app.t('library.save')));
  await app.findByLabelText(app.t('library.unsave'));
  await app.services.database.run('DELETE FROM cached_queries');
  await app.setOnline(false);

  const restarted = await app.restart();
  await restarted.navigate('Library');
  fireEvent.press(await restarted.findByText(app.t('library.saved')));
  fireEvent.press(await restarted.findByText('चार आक्रामक पौधों को पहचानें'));

  expect(await restarted.findByText('हटाने से पहले')).toBeOnTheScreen();
  expect(restarted.getByText(app.t('library.unreviewedNotice'))).toBeOnTheScreen();
});

test('an article shows HTML as text and opens only web links', async () => {
  const bodyRich = '<script>run()</script>\n\n[Guide](https://example.org) or [Call](tel:100)';
  const { params } = await publishArticle({ bodyRich });
  const app = await renderApp({ server, route: 'Article', params });

  fireEvent.press(await app.findByText('Call'));
  fireEvent.press(app.getByText('Guide'));

  expect(app.getByText('<script>run()</script>')).toBeOnTheScreen();
  await waitFor(() => expect(app.adapters.dialogs.openedUrls).toEqual(['https://example.org']));
});

test('a saved copy stays readable after its article is deleted, and says so', async () => {
  const { params, deleteArticle } = await publishArticle();
  const app = await renderApp({ server, route: 'Article', params });
  fireEvent.press(await app.findByLabelText(app.t('library.save')));
  await app.findByLabelText(app.t('library.unsave'));
  await deleteArticle();

  await app.setOnline(false);
  await app.setOnline(true);

  expect(await app.findByText(app.t('library.goneCopy'))).toBeOnTheScreen();
  expect(app.getByText('Meet at dawn.')).toBeOnTheScreen();
});
