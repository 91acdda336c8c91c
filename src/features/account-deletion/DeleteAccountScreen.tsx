import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SignedOutState } from '~/components/states/SignedOutState';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

import { DeletionForm } from './DeletionForm';
import { ExpiredSessionState } from './ExpiredSessionState';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { status } = useSession();
  const query = useQuery({
    queryKey: ['deletion-preview'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/me/deletion'), { signal }),
    enabled: status === 'signedIn',
    // An outdated preview would misstate what is about to be lost.
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return (
    <Screen title={t('accountDeletion.title')}>
      {status === 'signedIn' && (
        <QueryContent query={query}>
          {(preview) => <DeletionForm preview={preview} onFailure={() => void query.refetch()} />}
        </QueryContent>
      )}
      {status === 'expired' && <ExpiredSessionState />}
      {status === 'signedOut' && (
        <SignedOutState icon="person-outline" message={t('accountDeletion.signedOut')} />
      )}
    </Screen>
  );
}
