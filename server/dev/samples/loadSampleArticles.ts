import type { ArticleInput } from '../../src/features/library/schemas.js';
import { saveArticle } from '../../src/features/library/service.js';
import type { DataContext } from '../loadDataSets.js';

const SAMPLE_ARTICLES: Record<string, Omit<ArticleInput, 'isReviewed'>> = {
  '5a3f1e00-0000-4000-8000-000000000001': {
    kind: 'news',
    topic: 'wildlife',
    lang: 'en',
    isPublished: true,
    title: 'Sample: how news looks in the library',
    bodyRich: [
      'This sample reports no event. Curators write news in the content editor.',
      '## Getting alerts',
      'Add an alert for a **news topic**, and Vanika tells you when something is published on it.',
    ].join('\n\n'),
  },
  '5a3f1e00-0000-4000-8000-000000000002': {
    kind: 'resource',
    topic: 'wetlands',
    lang: 'en',
    isPublished: false,
    title: 'Sample: what to carry to a bird count',
    bodyRich: [
      'This sample is a draft, so only curators see it.',
      '## Checklist',
      '- A **charged** phone\n- Binoculars\n- Water and a hat',
    ].join('\n\n'),
  },
};

export async function loadSampleArticles({ dependencies }: DataContext): Promise<void> {
  for (const [id, article] of Object.entries(SAMPLE_ARTICLES)) {
    await saveArticle(dependencies, id, { ...article, isReviewed: false });
  }
}
