import { useState } from 'react';

const PAGE_SIZE = 60;

/** How many rows a list loads: one page at first, and one more each time its end is reached. */
export function usePageLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);

  return {
    limit,
    resetLimit: () => setLimit(PAGE_SIZE),
    extendLimit(loadedCount: number) {
      if (loadedCount === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
