import { useState } from 'react';

/** How many rows a list loads: one page at first, and one more each time its end is reached. */
export function usePageLimit(pageSize: number) {
  const [limit, setLimit] = useState(pageSize);

  return {
    limit,
    resetLimit: () => setLimit(pageSize),
    extendLimit(loadedCount: number) {
      if (loadedCount === limit) setLimit(limit + pageSize);
    },
  };
}
