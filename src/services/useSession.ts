import { useStore } from 'zustand';

import { countQueueItems } from '~/db/syncQueue';
import { useLanguage } from '~/hooks/useLanguage';

import { useServices } from './useServices';

export function useSession() {
  const { session, database } = useServices();
  const language = useLanguage();
  const { user, status, accountId } = useStore(session.store);

  return {
    user,
    status,
    isCurator: user?.roles.includes('curator') ?? false,
    requestCode: (email: string) => session.requestCode({ email, language }),
    verifyCode: (email: string, code: string) => session.verifyCode({ email, code, language }),
    signOut: session.signOut,
    updateUser: session.updateUser,
    countUnsentItems: async () => (await countQueueItems(database, accountId)).totalCount,
  };
}
