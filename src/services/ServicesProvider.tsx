import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import type { Services } from './createServices';
import { ServicesContext } from './useServices';

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
