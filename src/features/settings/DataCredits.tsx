import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '~/components/layout/Section';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonRows } from '~/components/states/Skeleton';
import { Text } from '~/components/Text';
import { useServices } from '~/services/useServices';

/** The source and licence of each kind of reference data that the server has loaded. */
export function DataCredits() {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['credits'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/credits'), { signal }),
  });

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {({ items }) =>
        [...new Set(items.map(({ topic }) => topic))].map((topic) => (
          <Section key={topic} title={t(`settings.creditTopics.${topic}`)}>
            {items
              .filter((credit) => credit.topic === topic)
              .map(({ source, licence }) => (
                <View key={`${source} ${licence}`}>
                  <Text variant="small" tone="secondary">
                    {source}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {licence ?? t('settings.noLicence')}
                  </Text>
                </View>
              ))}
          </Section>
        ))
      }
    </QueryContent>
  );
}
