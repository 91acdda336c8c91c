import { useState, type ComponentProps } from 'react';

import { CollapsibleSection } from '~/components/layout/CollapsibleSection';

type Props = Omit<ComponentProps<typeof CollapsibleSection>, 'isExpanded' | 'onToggle'> & {
  hasError?: boolean;
};

/** Starts collapsed. An error expands it, and it stays expanded once the error is corrected. */
export function OptionalSection({ hasError = false, ...props }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  return <CollapsibleSection {...props} isExpanded={isExpanded} onToggle={setIsExpanded} />;
}
