import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasStatus } from '~/api/errors';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';

import { RecordUnavailableState } from './RecordUnavailableState';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** A record that was deleted or is no longer shared replaces its saved copy too. */
export function ServerRecordContent<Data>({ query, children }: Props<Data>) {
  if (hasStatus(query.error, 404, 410)) return <RecordUnavailableState />;
  return (
    <QueryContent query={query} skeleton={<SkeletonDocument />}>
      {children}
    </QueryContent>
  );
}
