import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const MISSING_ARTICLE = { articleId: '00000000-0000-4000-8000-000000000000' };

async function openArticle(app: AppDriver, lang = 'en') {
  const query = { topic: 'local_knowledge', lang } as const;
  const { data } = await app.api.GET('/articles', { params: { query } });
  await app.navigate('Article', { articleId: data?.items[0]?.id });
}

function createScene(name: string, steps?: Scene['steps'], options?: Partial<Scene>): Scene {
  return { name, route: 'Library', steps, ...options };
}

export const scenes: Scene[] = [
  createScene('guides'),
  createScene('news', (app) => app.tap('library.news')),
  createScene('search', (app) => app.fill('library.searchPlaceholder', 'photo')),
  createScene('no-results', (app) => app.fill('library.searchPlaceholder', 'xylophone')),
  createScene('languages', (app) => app.tapText(/^English$/)),
  createScene('nothing-saved', (app) => app.tap('library.saved')),
  createScene(
    'saved-offline',
    async (app) => {
      await app.tap('library.saved');
      await openArticle(app);
      await app.tap('library.save');
      await app.setOnline(false);
      await app.tap('common.back');
    },
    { isTransient: true },
  ),
  createScene('loading', undefined, { apiFault: { mode: 'stalled', path: '/articles' } }),
  createScene('error', undefined, { apiFault: { mode: 'failing', path: '/articles' } }),
  createScene('offline', undefined, { isOffline: true }),
  createScene('article', (app) => openArticle(app)),
  createScene('article-hindi', (app) => openArticle(app, 'hi')),
  { name: 'article-gone', route: 'Article', params: MISSING_ARTICLE },
  { name: 'article-offline', route: 'Article', params: MISSING_ARTICLE, isOffline: true },
];
