import { z } from 'zod';

/** The topics of articles. A news alert rule names one of them. */
export const articleTopicSchema = z
  .enum([
    'recording',
    'data_rights',
    'local_knowledge',
    'wildlife',
    'forests',
    'wetlands',
    'invasive_species',
    'policy',
  ])
  .meta({ id: 'ArticleTopic' });
