import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';

type Props<Data> = {
  title: string;
  query: ComponentProps<typeof QueryContent<Data | null>>['query'];
  /** Returns a whole screen, because a form owns its header's actions. */
  children: (data: Data) => ReactNode;
};

/** Shows a skeleton or an error until the values that a form starts from have loaded. */
export function FormLoader<Data>({ title, query, children }: Props<Data>) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<SkeletonDocument />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
