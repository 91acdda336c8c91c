import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/lists/LinkRow';
import { useAdapters } from '~/hooks/useAdapters';
import { useSession } from '~/services/useSession';

export function SignOutRow() {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { countUnsentItems, signOut } = useSession();

  const confirmSignOut = async () => {
    const count = await countUnsentItems();
    const isConfirmed = await dialogs.confirm({
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };

  return <LinkRow isDestructive label={t('auth.signOut')} onPress={confirmSignOut} />;
}
