import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/lists/LinkRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SignOutRow } from '~/features/auth/SignOutRow';
import { useSession } from '~/services/useSession';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, status } = useSession();

  return (
    <RowGroup title={t('settings.account')} note={user?.email}>
      {status === 'signedIn' ? (
        <LinkRow
          label={t('settings.displayName')}
          value={user?.displayName ?? undefined}
          onPress={() => navigation.navigate('DisplayName')}
        />
      ) : (
        <LinkRow label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
      {user && <SignOutRow />}
      {user && (
        <LinkRow
          isDestructive
          label={t('accountDeletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </RowGroup>
  );
}
