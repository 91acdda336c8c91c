import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import type { Links } from '~/adapters/links/types';

const UUID = '([0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12})';
const SLUG = '([a-z0-9-]{1,200})';

/** Only screens that show something are linked, so that opening a link changes no data. */
const LINK_CONFIG = {
  // After a start from a link, going back leads to the tabs.
  initialRouteName: 'Tabs',
  screens: {
    ObservationDetail: `observations/:observationId${UUID}`,
    SpeciesDetail: `species/:speciesId${SLUG}`,
    Article: `articles/:articleId${UUID}`,
    Report: `reports/:reportId${UUID}`,
    ProjectDetail: `projects/:projectId${UUID}`,
  },
};

export function createLinkingOptions(links: Links): LinkingOptions<ParamListBase> {
  return {
    enabled: links.prefixes.length > 0,
    prefixes: links.prefixes,
    config: LINK_CONFIG,
    getInitialURL: links.consumePendingUrl,
    subscribe: links.subscribe,
    // A query string would become route parameters that no pattern has checked.
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/[?#].*/, ''), config),
  };
}
