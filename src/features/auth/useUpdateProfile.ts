import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '~/api/schemas';
import { useServices } from '~/services/useServices';

export function useUpdateProfile() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: Schemas['ProfileInput']) =>
      api.request((client) => client.PATCH('/me', { body })),
    onSuccess: (user) => session.updateUser(user),
  });
}
